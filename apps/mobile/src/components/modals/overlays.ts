import { i18n } from '@attendance/client';
import type { Tone } from '../../themes/theme';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** Runs while the dialog is open. If it rejects, the dialog stays and shows why. */
  action?(text: string): Promise<unknown>;
}

export interface PromptOptions extends ConfirmOptions {
  label: string;
  initial?: string;
  optional?: boolean;
  /** Shown in place of "This is required". */
  requiredMessage?: string;
  maxLength?: number;
}

export interface Question
  extends ConfirmOptions, Partial<Omit<PromptOptions, keyof ConfirmOptions>> {
  id: number;
  answer(text: string | null): void;
}

interface Overlays {
  question?: Question;
  toast?: { message: string; tone: Tone };
  /** The mounted `OverlayHost`s. The last is on top, and draws. */
  hosts: string[];
}

const TOAST_MS = 3500;
const listeners = new Set<() => void>();
let overlays: Overlays = { hosts: [] };
let toastTimer: ReturnType<typeof setTimeout> | undefined;
let questionsAsked = 0;

export const overlayStore = {
  read: (): Overlays => overlays,
  change(patch: Partial<Overlays>): void {
    overlays = { ...overlays, ...patch };
    listeners.forEach(listener => listener());
  },
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

function ask(options: ConfirmOptions | PromptOptions): Promise<string | null> {
  dismissQuestion();
  return new Promise(resolve => {
    const id = ++questionsAsked;
    const answer = (text: string | null): void => {
      if (overlays.question?.id === id)
        overlayStore.change({ question: undefined });
      resolve(text);
    };
    overlayStore.change({ question: { ...options, id, answer } });
  });
}

export function dismissQuestion(): void {
  overlays.question?.answer(null);
}

export async function confirm(options: ConfirmOptions): Promise<boolean> {
  return (await ask(options)) !== null;
}

/** Resolves with the trimmed text, or with null when cancelled. */
export function prompt(options: PromptOptions): Promise<string | null> {
  return ask(options);
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('shell.discard.title'),
    message: i18n.t('shell.discard.message'),
    confirmLabel: i18n.t('shell.discard.confirm'),
    cancelLabel: i18n.t('shell.discard.cancel'),
    danger: true,
  });
}

export function toast(message: string, tone: Tone = 'good'): void {
  clearTimeout(toastTimer);
  overlayStore.change({ toast: { message, tone } });
  toastTimer = setTimeout(
    () => overlayStore.change({ toast: undefined }),
    TOAST_MS,
  );
}
