import { codegenConfig } from '@react-native-ai/apple/package.json';
import { TurboModuleRegistry } from 'react-native';

import { findOnDeviceModel } from './onDeviceModel.ios';

jest.mock('expo-device', () => ({ osVersion: null }));

const nativeModule = { isAvailable: jest.fn(), generateText: jest.fn() };
const getModule = jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeModule);

function findModel({ osVersion = '26.1', isAvailable = true } = {}) {
  jest.requireMock('expo-device').osVersion = osVersion;
  nativeModule.isAvailable.mockReturnValue(isAvailable);
  return findOnDeviceModel();
}

describe('findOnDeviceModel on iOS', () => {
  it.each([{ osVersion: '18.6' }, { osVersion: null }, { isAvailable: false }])(
    'finds no model with %j',
    (device) => {
      expect(findModel(device)).toBeUndefined();
    },
  );

  it('requests a native module that the package registers', () => {
    findModel();

    expect(codegenConfig.ios.modulesProvider).toHaveProperty(getModule.mock.lastCall[0]);
  });

  it('generates text with Foundation Models', async () => {
    const messages = [{ role: 'user', content: 'Hi' }];
    nativeModule.generateText.mockResolvedValue([{ type: 'text', text: 'Hello' }]);

    const text = await findModel().generateText({ messages, maxTokenCount: 50 });

    expect(text).toBe('Hello');
    expect(nativeModule.generateText).toHaveBeenCalledWith(messages, { maxTokens: 50 });
  });
});
