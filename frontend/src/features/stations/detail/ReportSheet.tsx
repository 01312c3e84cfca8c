import { REPORT_REASONS, reportStation, REPORTS_TO_REMOVE } from '@ows/core/contract/api/stations';
import type { Station } from '@ows/core/contract/station';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { messageOf } from '@/api/failure';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row, Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { takeIn } from '../contribute';

type Reason = (typeof REPORT_REASONS)[number];

interface Props {
  station: Station;
  reportedByMe: boolean;
  onClose: () => void;
}

export function ReportSheet({ station: { id }, reportedByMe, onClose }: Props): ReactElement {
  const { t } = useTranslation('stations');
  const [reason, setReason] = useState<Reason | null>(null);
  const report = useMutation({
    async mutationFn(chosen: Reason) {
      await takeIn(api(reportStation, { params: { id }, body: { reason: chosen } }));
      onClose();
      toast(t('report.done'), 'good');
    },
  });

  function edit(): void {
    onClose();
    router.push(`/station/${id}/edit`);
  }

  return (
    <Sheet
      testID="report-sheet"
      title={t('report.action')}
      onClose={onClose}
      footer={
        reason && (
          <Button
            testID="send-report"
            kind="danger"
            icon="flag"
            label={t('report.send')}
            busy={report.isPending}
            onPress={() => report.mutate(reason)}
          />
        )
      }
    >
      <RowGroup>
        <ListRow
          testID="suggest-edit"
          icon="create"
          title={t('report.edit')}
          detail={t('report.editDetail')}
          onPress={edit}
        />
      </RowGroup>
      <Section title={t('report.title')}>
        <Text variant="small" color="textSoft" testID="report-note">
          {t(reportedByMe ? 'report.already' : 'report.effect', { reports: REPORTS_TO_REMOVE })}
        </Text>
        {!reportedByMe && (
          <Row wrap role="radiogroup" style={{ rowGap: 0 }}>
            {REPORT_REASONS.map((option) => (
              <Chip
                key={option}
                testID={`reason-${option}`}
                role="radio"
                label={t(`report.reason.${option}`)}
                selected={option === reason}
                onPress={() => setReason(option)}
              />
            ))}
          </Row>
        )}
        {report.error && <Notice kind="fault" message={messageOf(report.error)} />}
      </Section>
    </Sheet>
  );
}
