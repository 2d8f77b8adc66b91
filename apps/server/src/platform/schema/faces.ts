import type { FaceState } from '@attendance/contract';
import type { Bit, TableSpecs } from './columns';

export interface FaceTables {
  faces: {
    employeeId: string;
    companyId: string;
    state: FaceState;
    /** 128 floats in base64. No call ever returns it. */
    template: string | null;
    /** The same for the person's recent selfies, which the match leans toward. */
    learned: string | null;
    photoRef: string | null;
    /** The phone on which the person enrolled, or else who enrolled them at a kiosk. */
    deviceId: string | null;
    enrolledBy: string | null;
    awaitsHr: Bit;
    consentAt: number | null;
    withdrawnAt: number | null;
  };
  /** Each photo of an enrolment, a stored punch or a failed face check, so that it cannot serve again. */
  usedPhotos: {
    fileRef: string;
    companyId: string;
    employeeId: string;
    /** Both are null for an enrolment's photo. A refused punch has an id too, though it is not stored. */
    punchId: string | null;
    workDate: string | null;
    /** SHA-256 of the upload. It says nothing about the face, and outlives the photo. */
    digest: string;
    /** The print of a frontal photo that was not refused. */
    hash: string | null;
    detail: string | null;
  };
}

export const faceTables: TableSpecs = {
  faces: {
    columns: {
      employeeId: 'text',
      companyId: 'text',
      state: 'text',
      template: 'text?',
      photoRef: 'text?',
      deviceId: 'text?',
      consentAt: 'instant?',
      withdrawnAt: 'instant?',
      learned: 'text?',
      enrolledBy: 'text?',
      awaitsHr: 'int',
    },
    primaryKey: ['employeeId'],
    indexes: [['companyId', 'employeeId']],
  },
  usedPhotos: {
    columns: {
      fileRef: 'text',
      companyId: 'text',
      employeeId: 'text',
      punchId: 'text?',
      workDate: 'text?',
      digest: 'text',
      hash: 'text?',
      detail: 'text?',
    },
    primaryKey: ['fileRef'],
    indexes: [['digest'], ['employeeId'], ['companyId', 'workDate']],
  },
};
