import { listTableRecords } from '@tawny/domain/sync';
import { buildProgress } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { createAccountApi, signIn } from '../../testing/accountActions';
import { createSignedInServices } from '../../testing/createSignedInServices';
import { readStoredProgress } from '../../testing/lessonActions';
import { pressControl, renderApp } from '../../testing/renderApp';

const PROGRESS = buildProgress({ doneLessonIds: ['speed'], xp: 10, feathers: 10 });

async function confirmDeletion(apiTransport = createAccountApi()) {
  const services = createSignedInServices({ apiTransport, stores: { progress: PROGRESS } });
  await renderApp({ services, path: 'settings' });
  await screen.findByText(/^Last synced/);
  await pressControl('Delete account');
  await pressControl('Delete my account');
  await pressControl('Delete for good');
  return services;
}

describe('DeleteAccountScreen', () => {
  it('keeps local progress', async () => {
    const services = await confirmDeletion();

    await screen.findByText('Your account is deleted');
    expect(readStoredProgress(services)).toEqual(PROGRESS);
  });

  it('uploads all local progress after registering again', async () => {
    const { apiTransport } = await confirmDeletion();
    await pressControl('Done');
    const { handlers, server } = createAccountApi([], 'uid-2');
    apiTransport.handlers = handlers;

    await signIn();

    expect(server.listRecords()).toEqual(listTableRecords(PROGRESS));
  });

  it('stays signed in and says why when the API is unreachable', async () => {
    const apiTransport = createAccountApi();
    delete apiTransport.handlers['DELETE /account'];

    const { tokenStore } = await confirmDeletion(apiTransport);

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t connect/);
    expect(await tokenStore.readText()).not.toBeNull();
  });
});
