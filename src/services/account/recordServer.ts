import { recordBatchSchema, recordPageSchema } from '@tawny/domain/sync';
import type { RecordServer } from '@tawny/domain/sync';

import type { ApiClient, ApiRequest } from '../api/apiClient';

export function createRecordServer(
  api: ApiClient,
  options: Pick<ApiRequest, 'accessToken' | 'signal'>,
): RecordServer {
  return {
    pullPage: (cursor = '') => {
      const path = `/sync?since=${encodeURIComponent(cursor)}`;
      return api.requestJson({ ...options, method: 'GET', path }, recordPageSchema);
    },
    pushBatch: async (records) => {
      const request: ApiRequest = { ...options, method: 'PUT', path: '/sync', body: { records } };
      return (await api.requestJson(request, recordBatchSchema)).records;
    },
  };
}
