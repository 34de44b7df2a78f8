import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';
import QuickCrypto, { type AsymmetricKeyObject } from 'react-native-quick-crypto';

import { createCryptoProvider } from '../createCryptoProvider';
import type { Platform } from '../Platform';
import { createNativeDevice } from './createNativeDevice';
import { createNativeNetwork } from './createNativeNetwork';
import type { LocalNetworkModule } from './LocalNetworkModule';
import { nativeAppState } from './nativeAppState';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { nativeFiles } from './nativeFiles';
import { nativeSecrets } from './nativeSecrets';
import { nativeTcp } from './nativeTcp';
import { NativeUdp } from './NativeUdp';

export function createNativePlatform(): Platform {
  const localNetwork = requireNativeModule<LocalNetworkModule>('LocalNetwork');
  return {
    tcp: nativeTcp,
    udp: new NativeUdp(localNetwork),
    network: createNativeNetwork(localNetwork),
    crypto: createCryptoProvider<AsymmetricKeyObject>(QuickCrypto, {
      getRandomValues,
      randomUUID,
      computeSha1: (data) => digest(CryptoDigestAlgorithm.SHA1, data),
    }),
    storage: AsyncStorage,
    secrets: nativeSecrets,
    files: nativeFiles,
    appState: nativeAppState,
    device: createNativeDevice(),
    DateTimeInput: NativeDateTimeInput,
  };
}
