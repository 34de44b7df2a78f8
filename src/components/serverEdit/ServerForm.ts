import type { UseFormReturn } from 'react-hook-form';

import type { ServerFormOutput, ServerFormValues } from '@/models/servers/serverForm';

export type ServerForm = UseFormReturn<ServerFormValues, unknown, ServerFormOutput>;
