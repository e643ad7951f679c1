import { httpsAddressSchema, serverAddressSchema } from '@cube-timer/core/sync';
import { Platform } from 'react-native';

/** The addresses that this build can reach. A phone's release build forbids plain HTTP. */
export function reachableAddressSchema(): typeof serverAddressSchema {
  return Platform.OS === 'web' || __DEV__ ? serverAddressSchema : httpsAddressSchema;
}
