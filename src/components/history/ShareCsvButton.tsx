import { lightFormat } from 'date-fns/lightFormat';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { usePlatform } from '@/hooks/useDependencies';
import { useShowError } from '@/hooks/useShowToast';
import { createFileName } from '@/lib/createFileName';
import { createHistoryCsv } from '@/models/history/createHistoryCsv';
import type { HistoryResult } from '@/models/history/historyResult';

export function ShareCsvButton({ result }: { result: HistoryResult | null }): ReactElement {
  const { files } = usePlatform();
  const showError = useShowError();

  function shareCsv(): void {
    if (!result) return;
    const startText = lightFormat(result.range.startTimeMs, 'yyyy-MM-dd HHmm');
    const fileName = createFileName(`${result.variableName} ${startText}`, 'csv');
    files
      .shareFile({ fileName, mimeType: 'text/csv', content: createHistoryCsv(result) })
      .catch((error: unknown) => showError(error, 'The file could not be shared.'));
  }

  return (
    <IconButton
      icon={Share}
      accessibilityLabel="Share as CSV"
      isDisabled={!result?.values.length}
      onPress={shareCsv}
    />
  );
}
