import { owlReplySchema } from '@tawny/domain/api';
import type { OwlMessage, OwlReply } from '@tawny/domain/api';
import { filterReply } from '@tawny/domain/owl';
import type { LessonLibrary } from '@tawny/domain/owl';
import { LESSON_INDEX_PACK } from '@tawny/domain/search';

import { useApi } from '../../context/AccountContext';
import { useContent } from '../../context/ContentContext';
import { useServices } from '../../context/ServicesContext';
import { askOnDevice } from '../../services/owl/askOnDevice';
import type { ReplySource } from '../../utils/tutor/owlChats';
import { createOwlRequest, getFocus } from '../../utils/tutor/owlTarget';
import type { OwlTarget } from '../../utils/tutor/owlTarget';
import { usePackSource } from '../content/usePackSource';

/** Longer than the server's own deadline for the model. */
const CLOUD_TIMEOUT_MS = 30_000;

interface AskOwlOptions {
  /** The conversation, ending with the learner's question. */
  messages: OwlMessage[];
  target?: OwlTarget;
  /** Skips the on-device model. Set it only when the learner has chosen the cloud. */
  prefersCloud?: boolean;
  signal?: AbortSignal;
}

interface OwlAnswer extends OwlReply {
  source: ReplySource;
}

/**
 * Asks the on-device model where there is one, otherwise the cloud. A failure on the device never
 * falls back by itself: pass the rejection to `OwlFailureNotice`, which offers the next step.
 */
export function useAskOwl(): (options: AskOwlOptions) => Promise<OwlAnswer> {
  const { findOnDeviceModel } = useServices();
  const api = useApi();
  const content = useContent();
  const { readPack } = usePackSource();

  async function loadLibrary(): Promise<LessonLibrary> {
    return {
      catalogue: content.catalogue,
      index: await readPack(LESSON_INDEX_PACK),
      readPack,
    };
  }

  return async function askOwl({ messages, target, prefersCloud, signal }) {
    const focus = getFocus(target);
    const model = prefersCloud ? undefined : findOnDeviceModel();
    if (model) {
      const reply = await askOnDevice(model, loadLibrary, { messages, focus, signal });
      return { ...reply, source: 'device' };
    }
    const body = createOwlRequest(messages, target);
    const reply = await api.requestJson(
      { method: 'POST', path: '/owl', body, timeoutMs: CLOUD_TIMEOUT_MS, signal },
      owlReplySchema,
    );
    // The server's version of the task and of the catalogue can differ from the app's.
    return { ...filterReply(reply, content.catalogue, focus), source: 'cloud' };
  };
}
