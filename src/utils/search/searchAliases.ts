import type { DeviceCategory } from '../../types/catalogue';

export const MAKER_ALIASES: ReadonlyMap<string, readonly string[]> = new Map([
  ['Blackmagic Design', ['BMD']],
  ['Allen & Heath', ['A&H', 'Allen and Heath']],
  ['Universal Audio', ['UA', 'UAD']],
  ['Electro-Voice', ['EV']],
  ['Ubiquiti', ['UBNT', 'UniFi']],
]);

/** Trade terms in both languages, beyond the category's own names. */
export const CATEGORY_ALIASES: Partial<Record<DeviceCategory, readonly string[]>> = {
  monitor: ['display', 'screen', 'Bildschirm'],
  router: ['matrix', 'video router', 'Videokreuzschiene'],
  switcher: ['vision mixer', 'video mixer', 'Bildmischpult', 'Videomischer'],
  recorder: ['player', 'Rekorder', 'Zuspieler', 'MAZ'],
  converter: ['Konverter'],
  distributionAmplifier: ['DA', 'splitter', 'VV', 'Verteiler'],
  sync: ['SPG', 'master clock', 'Haustakt'],
  microphone: ['mic', 'Mikro'],
  wireless: ['radio mic', 'Funkmikrofon'],
  audioMixer: ['console', 'desk', 'Tonpult', 'Audiomischer'],
  loudspeaker: ['speaker', 'Box'],
  intercom: ['comms', 'talkback', 'Kommando'],
  network: ['network switch', 'Netzwerk-Switch'],
  computer: ['PC', 'Rechner'],
  patchPanel: ['patchbay', 'Patchfeld'],
  power: ['Strom'],
};
