import { fileCalls } from '@attendance/contract';
import { MINUTE } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { requiredFile } from '../http/input';
import { forbidden, found } from '../http/refusal';
import { download, route } from '../http/route';
import { standsInChainOf } from '../requests/hooks';
import { findFile } from './queries';
import { saveFile, sweepFiles, toStoredFile } from './service';

export function fileRoutes(app: FastifyInstance): void {
  const { services } = app;

  route(app, fileCalls.upload, async ({ caller, files }) =>
    toStoredFile(
      await saveFile(services, caller, 'attachment', requiredFile(files.file)),
    ),
  );

  route(app, fileCalls.download, async ({ caller, params, reply }) => {
    const { read } = services.db;
    const file = found(await findFile(read, caller.companyId, params.fileRef));
    const allowed =
      file.ownerId === caller.id ||
      caller.role === 'hr' ||
      (file.purpose === 'attachment' &&
        (await standsInChainOf(read, caller, file)));
    if (!allowed) throw forbidden();
    return download(reply, {
      ...file,
      content: await services.files.get(file.id),
    });
  });

  app.jobs.every('sweep-files', MINUTE, () => sweepFiles(services));
}
