import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, useWindowDimensions } from 'react-native';
import { CircleRow } from '@/components/CircleRow';
import { createReference } from '@/domain/checklist';
import { highlightTerms, type TextSpan } from '@/domain/highlight';
import type { SearchScope } from '@/domain/search';
import { findMatchedFields, type SearchHit } from '@/domain/searchMatch';
import { formatDay } from '@/i18n/catalogText';
import { createThemedStyles } from '@/theme/theme';
import { MAX_FONT_SCALE, typography, type TextVariant } from '@/theme/tokens';
import { Text } from '@/ui/Text';

// The band, the cut and the tick.
const NON_TEXT_WIDTH = 150;
const FIELD_LABEL_COLUMN_COUNT = 12;

interface Props {
  hit: SearchHit;
  terms: string[];
  scopes: SearchScope[];
  onOpen: (circleId: number) => void;
}

/** Shows a line for each field that matched besides the name, or else the author. */
export const ResultRow = memo(function ResultRow({
  hit,
  terms,
  scopes,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  // Estimates the half-width characters that fit on a line.
  const countColumns = (variant: TextVariant) =>
    (2 * (width - NON_TEXT_WIDTH)) /
    (typography[variant].fontSize * Math.min(fontScale, MAX_FONT_SCALE));
  const { circle } = hit;
  const nameSpans = highlightTerms(
    circle.name,
    scopes.includes('name') ? terms : [],
    countColumns('bodyStrong'),
  );
  const matchLines = findMatchedFields(hit, terms, scopes)
    .filter(field => field.kind !== 'name')
    .map(({ kind, text }) => [
      { text: `${t(`search.fields.${kind}`)}: `, isMatch: false },
      ...highlightTerms(
        text,
        terms,
        countColumns('caption') - FIELD_LABEL_COLUMN_COUNT,
      ),
    ]);
  const lines =
    matchLines.length > 0
      ? matchLines
      : [[{ text: circle.author, isMatch: false }]];

  return (
    <CircleRow
      reference={createReference(circle)}
      onPress={() => onOpen(circle.id)}
      caption={formatDay(t, circle.day)}
      name={<HighlightedSpans spans={nameSpans} />}
      detailLabel={lines
        .map(spans => spans.map(span => span.text).join(''))
        .join(', ')}
    >
      {lines.map((spans, index) => (
        <Text key={index} variant="caption" color="muted" numberOfLines={1}>
          <HighlightedSpans spans={spans} />
        </Text>
      ))}
    </CircleRow>
  );
});

function HighlightedSpans({ spans }: { spans: TextSpan[] }) {
  const styles = useStyles();
  return spans.map(({ text, isMatch }, index) =>
    isMatch ? (
      // The bare component inherits the font size of its line.
      <NativeText key={index} testID="search-match" style={styles.match}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

const useStyles = createThemedStyles(colors => ({
  match: {
    fontWeight: '700',
    color: colors.accent,
    backgroundColor: colors.accentSoft,
  },
}));
