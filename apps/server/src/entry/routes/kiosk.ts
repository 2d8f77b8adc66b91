import { kioskCalls } from '@attendance/contract';
import { toIso, type Instant } from '@attendance/rules';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { heartbeat, type Contact } from '../../features/terminals/contact';
import { pairKiosk, recogniseKiosk } from '../../features/terminals/pairing';
import { loadSite } from '../../features/terminals/site';
import { loadCompany } from '../../organisation/company/company';
import { orNotFound } from '../../platform/refusal';
import { admitWitness, enrolWorker } from '../../workflows/kiosk/enrolment';
import { challengeAt, punchAtKiosk } from '../../workflows/kiosk/punches';
import { applyDueChanges } from '../../workflows/people/standing';
import { route } from '../http/route';

/** Timed from when the call had arrived whole, so that a slow upload cannot make a punch earlier. */
function contactOf({
  request,
  now,
}: {
  request: FastifyRequest;
  now: Instant;
}): Contact {
  return { ...orNotFound(request.contact), now };
}

function pairedRoutes(app: FastifyInstance): void {
  const { services, faces } = app;
  const { db } = services;
  app.decorateRequest('contact', undefined);
  app.addHook('onRequest', async request => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    request.contact = await recogniseKiosk(db, token ?? '', request.ip);
    await applyDueChanges(db);
  });

  route(app, kioskCalls.state, async call => {
    const contact = contactOf(call);
    const { companyId, name, branchId } = contact.terminal;
    const { settings, branches } = await loadCompany(db.read, companyId);
    return {
      name,
      companyName: settings.name,
      branchName: orNotFound(branches.get(branchId)).name,
      timeZone: contact.zone,
      serverTime: toIso(call.now),
      selfieRetentionDays: settings.selfieRetentionDays,
      trusted: await heartbeat(db, contact),
    };
  });

  route(app, kioskCalls.challenge, async call => {
    faces.warm();
    const site = await loadSite(db.read, contactOf(call).terminal, call.now);
    return challengeAt(db.read, site, call.body.number);
  });

  route(app, kioskCalls.punch, async call => {
    const { receipt, repeated } = await punchAtKiosk(
      services,
      faces,
      contactOf(call),
      call.body,
      call.files,
    );
    if (repeated) void call.reply.code(200);
    return receipt;
  });

  route(app, kioskCalls.witness, call =>
    admitWitness(db, contactOf(call), call.body),
  );

  route(app, kioskCalls.enrol, call =>
    enrolWorker(services, faces, contactOf(call), call.body, call.files.photo),
  );
}

export function kioskRoutes(app: FastifyInstance): void {
  route(app, kioskCalls.pair, ({ body, request, now }) =>
    pairKiosk(app.services.db, body.code, request.ip, now),
  );
  void app.register(async paired => pairedRoutes(paired));
}
