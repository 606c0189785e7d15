import { buildLibraryPacks } from '@tawny/domain/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { listRequests } from './accountActions';
import { createTestServices } from './createTestServices';
import { pressControl } from './renderApp';
import { createFakeApiTransport } from '../../dev/apiTransport.fake';
import { createFakeLanguageModel } from '../../dev/languageModel.fake';

/** Without `handleCloudRequest` the app is offline; without `createDeviceReply` it has no model. */
export function createOwlServices({ handleCloudRequest, createDeviceReply } = {}) {
  return createTestServices({
    packs: buildLibraryPacks(),
    apiTransport: createFakeApiTransport({ 'POST /owl': handleCloudRequest }),
    findOnDeviceModel: () => createDeviceReply && createFakeLanguageModel(createDeviceReply),
  });
}

export function listOwlRequests({ apiTransport }) {
  return listRequests(apiTransport, 'POST /owl');
}

export async function typeQuestion(text) {
  await fireEventAsync.changeText(screen.getByLabelText('Your question'), text);
}

export async function sendQuestion(text = 'Why is the sky so blue?') {
  await typeQuestion(text);
  await pressControl('Send');
}
