import type { Descriptor } from '@attendance/rules';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from '../../../platform/database/database';
import { templatesAfter, type Face } from './queries';

export interface EnrolledFace {
  employeeId: string;
  template: Descriptor;
}

export function packTemplate(template: Descriptor): string {
  return Buffer.from(Float32Array.from(template).buffer).toString('base64');
}

export function unpackTemplate(packed: string): Descriptor {
  const bytes = Buffer.from(packed, 'base64');
  const template: number[] = [];
  for (let at = 0; at < bytes.length; at += 4)
    template.push(bytes.readFloatLE(at));
  return template;
}

/** What a selfie is compared with: the enrolled face, as later selfies have refined it. */
export function currentTemplate(
  face: Pick<Face, 'template' | 'learned'> | undefined,
): Descriptor | null {
  const packed = face?.learned ?? face?.template;
  return packed ? unpackTemplate(packed) : null;
}

/** Those of a company, or of all who may clock at one branch. */
export async function templatesOf(
  db: Db,
  of: { companyId: string; branchId?: string },
): Promise<EnrolledFace[]> {
  const faces: EnrolledFace[] = [];
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows = await templatesAfter(db, of, after);
    for (const row of rows) {
      const template = currentTemplate(row);
      if (template) faces.push({ employeeId: row.employeeId, template });
    }
    after = rows.at(-1)?.employeeId;
    await nextTurn();
  }
  return faces;
}
