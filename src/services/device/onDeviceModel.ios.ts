import type { AppleFoundationModels } from '@react-native-ai/apple';
import type { LanguageModel } from '@tawny/domain/owl';
import { osVersion } from 'expo-device';
import { TurboModuleRegistry } from 'react-native';

const MIN_IOS_MAJOR_VERSION = 26;

/**
 * The native module that the package exports as `AppleFoundationModels`. It is resolved by name,
 * because the package's entry point would also bundle an AI SDK and two more copies of zod.
 */
const NATIVE_MODULE_NAME = 'NativeAppleLLM';

export function findOnDeviceModel(): LanguageModel | undefined {
  const isSupported = Number.parseInt(osVersion ?? '', 10) >= MIN_IOS_MAJOR_VERSION;
  const nativeModule = isSupported
    ? TurboModuleRegistry.get<typeof AppleFoundationModels>(NATIVE_MODULE_NAME)
    : null;
  if (!nativeModule?.isAvailable()) {
    return undefined;
  }
  return {
    // The native call cannot be aborted, so the caller discards the reply to a canceled question.
    async generateText({ messages, maxTokenCount }) {
      const parts = await nativeModule.generateText(messages, { maxTokens: maxTokenCount });
      return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
    },
  };
}
