import { useTranslation } from 'react-i18next';
import { HelperText } from '../../../components/HelperText';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { useTimestampFormat } from '../../../hooks/useTimestampFormat';
import type { Workbook } from '../../../repositories/backup/apiTypes';

const MAX_WORKBOOK_COUNT = 10;
const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1000000;

interface WorkbookListProps {
  workbooks: Workbook[];
  onSelect(workbook: Workbook): void;
}

export function WorkbookList({ workbooks, onSelect }: WorkbookListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const formatTimestamp = useTimestampFormat();

  function formatDetails({ createdAt, sizeBytes }: Workbook): string {
    const size =
      sizeBytes < BYTES_PER_MEGABYTE
        ? t('savedWorkbooks.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
        : t('savedWorkbooks.megabytes', { size: formatNumber(sizeBytes / BYTES_PER_MEGABYTE, 1) });
    return t('savedWorkbooks.details', { timestamp: formatTimestamp(createdAt), size });
  }

  return (
    <>
      <ListGroup>
        {workbooks.map(workbook => (
          <ListRow
            key={workbook.id}
            leading={<IconBadge icon="file-excel-outline" tint={colors.success} />}
            title={workbook.name}
            subtitle={formatDetails(workbook)}
            trailing={<Icon name="dots-vertical" />}
            onPress={() => onSelect(workbook)}
          />
        ))}
      </ListGroup>
      <HelperText
        text={t('savedWorkbooks.usage', {
          usedCount: workbooks.length,
          maxCount: MAX_WORKBOOK_COUNT,
        })}
      />
    </>
  );
}
