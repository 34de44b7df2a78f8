import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
export const MIN_POLL_MS = 250;
export const MAX_POLL_MS = 60_000;

export const idSchema = z.string().min(1);
export const sortIndexSchema = z.int().nonnegative();
export const timestampSchema = z.iso.datetime({ offset: true });
export const secretRefSchema = z.string().regex(/^[\w.-]+$/);
export const thumbprintSchema = z.string().regex(/^[0-9A-F]{40}$/);

/** The rules for a name that the user types. Records also store longer names from servers. */
export const nameInputSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

const POLL_RANGE_MESSAGE = `Enter a whole number from ${MIN_POLL_MS} to ${MAX_POLL_MS}`;
export const pollMsSchema = z
  .int(POLL_RANGE_MESSAGE)
  .min(MIN_POLL_MS, POLL_RANGE_MESSAGE)
  .max(MAX_POLL_MS, POLL_RANGE_MESSAGE);

/** Parses a poll interval that the user typed. */
export const pollMsInputSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, POLL_RANGE_MESSAGE)
  .transform(Number)
  .pipe(pollMsSchema);

/**
 * Identifies a node across sessions. Namespace indexes refer to the stored `namespaceUris` of the
 * node's server, not to the NamespaceArray of a session.
 */
export const storedNodeSchema = z.object({
  nodeId: z.string().min(1),
  /** `<namespaceIndex>:<name>` of each node below Objects, or `null` when no such path exists. */
  browsePath: z.array(z.string()).nullable(),
});
export type StoredNode = z.infer<typeof storedNodeSchema>;

export const thresholdsSchema = z.object({
  lowAlarm: z.number().optional(),
  highAlarm: z.number().optional(),
});
export type Thresholds = z.infer<typeof thresholdsSchema>;

/** A `superRefine` callback for any form with both thresholds. */
export function checkThresholdOrder(
  { lowAlarm = -Infinity, highAlarm = Infinity }: Thresholds,
  context: z.RefinementCtx,
): void {
  if (lowAlarm >= highAlarm) {
    context.addIssue({
      code: 'custom',
      path: ['highAlarm'],
      message: 'Must be above the low alarm',
    });
  }
}
