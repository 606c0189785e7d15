import { z } from 'zod';

import { owlChatSchema } from '../../utils/tutor/owlChats';
import type { OwlChat } from '../../utils/tutor/owlChats';
import type { StoreDefinition } from '../storeFormat';

export const OWL_CHATS_STORE: StoreDefinition<{ chats: OwlChat[] }> = {
  key: 'tawny.owlChats',
  schema: z.object({ chats: z.array(owlChatSchema) }),
  initialState: { chats: [] },
  migrations: [],
};
