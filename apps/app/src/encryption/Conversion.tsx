import type { EncryptionStatus } from '@shn/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

/** How much of what the server holds is in its new form. Once complete, it stays to say so. */
export function Conversion({
  status: { conversion, mode },
}: {
  status: EncryptionStatus;
}): ReactNode {
  const { t } = useTranslation();
  const [total, setTotal] = useState(0);
  if (conversion && conversion.total !== total) setTotal(conversion.total);
  if (total === 0 || (mode !== 'on' && mode !== 'off')) return null;

  const done = conversion?.done ?? total;
  return (
    <Banner
      icon={conversion ? 'sync' : 'check'}
      message={t(`encryption.converted.${mode}`, { done, total })}
      progress={done / total}
    />
  );
}
