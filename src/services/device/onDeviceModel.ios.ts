import { AppleFoundationModels } from '@react-native-ai/apple';
import type { LanguageModel } from '@tawny/domain/owl';
import { osVersion } from 'expo-device';

const MIN_IOS_MAJOR_VERSION = 26;

/** The native call cannot be aborted, so the caller discards the reply to a cancelled question. */
const FOUNDATION_MODEL: LanguageModel = {
  async generateText({ messages, maxTokenCount }) {
    const parts = await AppleFoundationModels.generateText(messages, { maxTokens: maxTokenCount });
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  },
};

export function findOnDeviceModel(): LanguageModel | undefined {
  const isSupported = Number.parseInt(osVersion ?? '', 10) >= MIN_IOS_MAJOR_VERSION;
  return isSupported && AppleFoundationModels.isAvailable() ? FOUNDATION_MODEL : undefined;
}
