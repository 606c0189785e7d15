import { useServices } from '../../context/ServicesContext';
import type { ReplySource } from '../../utils/tutor/owlChats';

/** Where the next question will be answered. */
export function useReplySource(): ReplySource {
  return useServices().findOnDeviceModel() ? 'device' : 'cloud';
}
