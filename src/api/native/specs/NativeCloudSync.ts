import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implemented in ios/Loomplan/CloudSync. `createCloudKitStore` defines the JSON of each result. */
export interface Spec extends TurboModule {
  /** False in a build without an iCloud container, where no other method may be called. */
  isConfigured(): boolean;
  getAccountStatus(): Promise<string>;
  createZone(): Promise<string>;
  pushRecords(recordsJson: string): Promise<string>;
  pullChanges(changeToken: string | null): Promise<string>;
}

export default TurboModuleRegistry.get<Spec>('NativeCloudSync');
