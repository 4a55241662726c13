import { randomUUID } from 'node:crypto';

import { reportSubmissionSchema } from '@rugiada/contract';
import { AxiosError } from 'axios';

function parseUpload({ data, timeout }) {
  const isJson = typeof data === 'string';
  return {
    body: JSON.parse(isJson ? data : data.getAll('report')[0]),
    photo: isJson ? null : data.getAll('photo')[0],
    timeout,
  };
}

/**
 * Serves POST and DELETE on `/reports` with the real server's idempotency. `uploads` lists every
 * POST, and `listReports` returns the bodies of those that are stored and not deleted.
 */
export function createFakeReportServer(mockAdapter) {
  const serverIdsByLocalId = new Map();
  const reportsByServerId = new Map();
  const uploads = [];

  function storeReport(body) {
    if (!reportSubmissionSchema.safeParse(body).success) return [400];
    if (!serverIdsByLocalId.has(body.localId)) {
      const serverId = randomUUID();
      serverIdsByLocalId.set(body.localId, serverId);
      reportsByServerId.set(serverId, body);
    }
    return [201, { serverId: serverIdsByLocalId.get(body.localId) }];
  }

  const handlePost = jest.fn(storeReport);
  const handleDelete = jest.fn(serverId => {
    reportsByServerId.delete(serverId);
    return [204];
  });
  mockAdapter.onPost('/reports').reply(async request => {
    uploads.push(parseUpload(request));
    return handlePost(uploads.at(-1).body);
  });
  mockAdapter.onDelete(/^\/reports\//).reply(({ url }) => handleDelete(url.split('/').at(-1)));

  return {
    uploads,
    handlePost,
    handleDelete,
    listReports: () => [...reportsByServerId.values()],

    /** The next POST stores its report, and then the connection drops. */
    dropNextResponse() {
      handlePost.mockImplementationOnce(body => {
        storeReport(body);
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      });
    },

    /** The next POST stores its report, and responds when the returned function is called. */
    deferNextResponse() {
      let sendResponse;
      const signal = new Promise(resolve => (sendResponse = resolve));
      handlePost.mockImplementationOnce(body => {
        const response = storeReport(body);
        return signal.then(() => response);
      });
      return sendResponse;
    },
  };
}
