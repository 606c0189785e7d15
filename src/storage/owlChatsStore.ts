import { z } from 'zod';

import type { StoreDefinition } from './storeFormat';
import { owlChatSchema } from '../utils/tutor/owlChats';
import type { OwlChat } from '../utils/tutor/owlChats';

export const OWL_CHATS_STORE: StoreDefinition<{ chats: OwlChat[] }> = {
  key: 'tawny.owlChats',
  schema: z.object({ chats: z.array(owlChatSchema) }),
  initialState: { chats: [] },
  migrations: [],
};
