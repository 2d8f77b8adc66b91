import { fileCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { forbidden, orNotFound } from '../../platform/refusal';
import { download, route } from '../http/route';
import { mayReadAttachment } from '../../features/requests/attachments';
import { findFile } from '../../organisation/files/queries';
import { saveFile, toStoredFile } from '../../organisation/files/service';
import { requiredFile } from '../../platform/uploads';
import { may } from '../../organisation/permissions/permissions';

export function fileRoutes(app: FastifyInstance): void {
  const { services } = app;

  route(app, fileCalls.upload, async ({ caller, files }) =>
    toStoredFile(
      await saveFile(services, caller, 'attachment', requiredFile(files.file)),
    ),
  );

  route(app, fileCalls.download, async ({ caller, params, reply, now }) => {
    const { read } = services.db;
    const file = orNotFound(
      await findFile(read, caller.companyId, params.fileRef),
    );
    const allowed =
      may(caller, 'record.handle', { id: file.ownerId }) ||
      (file.purpose === 'attachment' &&
        (await mayReadAttachment(read, caller, file, now)));
    if (!allowed) throw forbidden();
    return download(reply, {
      ...file,
      content: await services.files.get(file.id),
    });
  });
}
