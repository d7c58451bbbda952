import socketProfilesJson from '../../../assets/catalogue/socketProfiles.json';
import type { SocketProfile } from '../../types/catalogueFile';
import { indexById } from '../collections/indexById';
import { findMaxRateGbps } from './cablingTypes';

const socketProfiles = (socketProfilesJson as readonly SocketProfile[]).map(addMaxRate);
const socketProfilesById = indexById(socketProfiles);

function addMaxRate(profile: SocketProfile): SocketProfile {
  const maxRateGbps = findMaxRateGbps(profile.properties.signalTypeIds);
  return { ...profile, properties: { ...profile.properties, maxRateGbps } };
}

export function findSocketProfile(id: string): SocketProfile | undefined {
  return socketProfilesById.get(id);
}

export function listSocketProfiles(): readonly SocketProfile[] {
  return socketProfiles;
}
