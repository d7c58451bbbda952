import { memo, type ReactElement } from 'react';

import { CheckboxRow } from '../../component/controls/CheckboxRow';
import { RowGroup } from '../../component/controls/RowGroup';
import { Section } from '../../component/controls/Section';
import { useLocalization } from '../../store/core/storeContext';
import { DOCUMENT_KINDS, type DocumentKind } from '../../types/pdf';
import { getDocumentTitle } from '../../utils/pdf/documentTexts';
import { PageThumbnail } from './PageThumbnail';

interface DocumentChecklistProps {
  documentKinds: readonly DocumentKind[];
  isDisabled: boolean;
  onChange: (documentKinds: readonly DocumentKind[]) => void;
}

/** Memoised, because its sheet renders for every progress report. */
export const DocumentChecklist = memo(function DocumentChecklist({
  documentKinds,
  isDisabled,
  onChange,
}: DocumentChecklistProps): ReactElement {
  const localization = useLocalization();
  const { translate } = localization;
  return (
    <Section title={translate('pdf.documents')}>
      <RowGroup>
        {DOCUMENT_KINDS.map((kind) => (
          <CheckboxRow
            key={kind}
            title={getDocumentTitle(kind, localization)}
            subtitle={translate(`pdf.hints.${kind}`)}
            trailing={<PageThumbnail kind={kind} />}
            isChecked={documentKinds.includes(kind)}
            isDisabled={isDisabled}
            onChange={(isChecked) =>
              onChange(
                isChecked
                  ? [...documentKinds, kind]
                  : documentKinds.filter((other) => other !== kind),
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
});
