import {
  reasonsFor,
  type BlockedAttempt,
  type Pair,
  type PunchCase,
} from '@attendance/contract';
import {
  formatInstant,
  type Geofence,
  type Point,
  type Zone,
} from '@attendance/rules';
import { currentLanguage, i18n } from '../i18n';

export interface LabelledPhoto {
  fileRef: string;
  label: string;
}

export interface Place {
  branch: Geofence;
  position: Point & { accuracyM: number };
  sentence: string;
}

const metres = (value: number): string =>
  `${Math.round(value).toLocaleString(currentLanguage())}\u00a0m`;

const present = (
  photos: { fileRef: string | null; label: string }[],
): LabelledPhoto[] =>
  photos.flatMap(({ fileRef, label }) => (fileRef ? [{ fileRef, label }] : []));

export function momentOf({
  at,
  timeZone,
}: {
  at: string;
  timeZone: Zone;
}): string {
  return formatInstant(at, timeZone, 'ddd D MMM, HH:mm z', currentLanguage());
}

/** The reasons for a flag, then what the reviewer should know before deciding. */
export function findingsOf(punch: PunchCase): string[] {
  const names = punch.sharedWith.map(person => person.fullName).join(', ');
  const newPhone = punch.flags.includes('new_device');
  return [
    ...reasonsFor(punch, currentLanguage()),
    ...(names ? [i18n.t('fraud.sharedWith', { names })] : []),
    ...(newPhone && punch.keyAttested !== null
      ? [
          i18n.t(
            punch.keyAttested ? 'fraud.key.attested' : 'fraud.key.unattested',
          ),
        ]
      : []),
    ...(newPhone && punch.status !== 'voided'
      ? [i18n.t(`fraud.trust.${punch.status}`)]
      : []),
  ];
}

/** A terminal's scan has none. */
export function placeOf(punch: PunchCase): Place | undefined {
  const { branch, lat, lng } = punch;
  if (!branch || lat === null || lng === null) return undefined;
  const accuracyM = punch.accuracyM ?? 0;
  const sentence = i18n.t('fraud.place', {
    distance: metres(punch.distanceM ?? 0),
    branch: branch.name,
    radius: metres(branch.radiusM),
    accuracy: metres(accuracyM),
  });
  return { branch, position: { lat, lng, accuracyM }, sentence };
}

export function awayFrom({ distanceM, branchName }: BlockedAttempt): string {
  return i18n.t('fraud.away', {
    distance: metres(distanceM),
    branch: branchName,
  });
}

/** In the order in which a reviewer compares them. */
export function photosOf(punch: PunchCase): LabelledPhoto[] {
  if (!punch.selfieRef) return [];
  return present(
    (['enrolledRef', 'selfieRef', 'turnedRef'] as const).map(field => ({
      fileRef: punch[field],
      label: i18n.t(`fraud.photos.${field}`),
    })),
  );
}

export function attemptPhotos({ selfieRef }: BlockedAttempt): LabelledPhoto[] {
  return present([
    { fileRef: selfieRef, label: i18n.t('fraud.photos.selfieRef') },
  ]);
}

export function pairPhotos({ kind, people }: Pair): LabelledPhoto[] {
  if (kind !== 'face') return [];
  return present(
    people.map(person => ({
      fileRef: person.photoRef,
      label: person.fullName,
    })),
  );
}

/** For a punch whose `mayReview` is false. */
export function whyNotReviewable(
  { employeeId }: PunchCase,
  userId: string,
): string {
  return i18n.t(
    employeeId === userId ? 'fraud.ownPunch' : 'fraud.decidedByOther',
  );
}
