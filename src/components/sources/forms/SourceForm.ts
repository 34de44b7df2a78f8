import type { UseFormReturn } from 'react-hook-form';

import type { SourceFormResult, SourceFormValues } from '@/models/pubsub/sourceForm';

export type SourceForm = UseFormReturn<SourceFormValues, unknown, SourceFormResult>;
