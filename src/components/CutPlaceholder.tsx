import { View } from 'react-native';
import { formatSpace, type CircleSummary } from '@/domain/catalog';
import { createThemedStyles } from '@/theme/theme';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

// Below this width the name would be unreadable, so the block code replaces it.
const MIN_WIDTH_FOR_NAME = 60;

interface Props {
  circle: CircleSummary | null;
  width: number;
}

/** The monochrome stand-in for a cut: the space number over the circle's name. */
export function CutPlaceholder({ circle, width }: Props) {
  const styles = useStyles();
  if (!circle) {
    return (
      <View style={styles.body}>
        <Icon name="help" size={width / 2} color="muted" />
      </View>
    );
  }
  const showsName = width >= MIN_WIDTH_FOR_NAME;
  const spaceSize = Math.max(11, width * 0.17);
  const bodySize = width * (showsName ? 0.15 : 0.5);
  return (
    <>
      <View style={styles.strip}>
        <Text
          variant="smallCode"
          allowFontScaling={false}
          style={{ fontSize: spaceSize, lineHeight: spaceSize * 1.4 }}
        >
          {formatSpace(circle)}
        </Text>
      </View>
      <View style={[styles.body, showsName && { paddingBottom: spaceSize }]}>
        <Text
          variant={showsName ? 'captionStrong' : 'code'}
          color={showsName ? 'text' : 'muted'}
          allowFontScaling={false}
          numberOfLines={4}
          style={[
            styles.name,
            { fontSize: bodySize, lineHeight: bodySize * 1.3 },
          ]}
        >
          {showsName ? circle.name : circle.blockCode}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  body: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: '6%',
    backgroundColor: colors.fill,
  },
  name: { maxWidth: '100%', textAlign: 'center' },
}));
