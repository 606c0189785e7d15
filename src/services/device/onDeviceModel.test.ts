import { AppleFoundationModels } from '@react-native-ai/apple';

import { findOnDeviceModel } from './onDeviceModel.ios';

jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: { isAvailable: jest.fn(), generateText: jest.fn() },
}));
jest.mock('expo-device', () => ({ osVersion: null }));

function findModel({ osVersion = '26.1', isAvailable = true } = {}) {
  jest.requireMock('expo-device').osVersion = osVersion;
  AppleFoundationModels.isAvailable.mockReturnValue(isAvailable);
  return findOnDeviceModel();
}

describe('findOnDeviceModel on iOS', () => {
  it.each([{ osVersion: '18.6' }, { osVersion: null }, { isAvailable: false }])(
    'finds no model with %j',
    (device) => {
      expect(findModel(device)).toBeUndefined();
    },
  );

  it('generates text with Foundation Models', async () => {
    const messages = [{ role: 'user', content: 'Hi' }];
    AppleFoundationModels.generateText.mockResolvedValue([{ type: 'text', text: 'Hello' }]);

    const text = await findModel().generateText({ messages, maxTokenCount: 50 });

    expect(text).toBe('Hello');
    expect(AppleFoundationModels.generateText).toHaveBeenCalledWith(messages, { maxTokens: 50 });
  });
});
