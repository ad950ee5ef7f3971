import type { ComponentProps } from 'react';
import { Text } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';
import type { GlossaryTerm } from '../../models/GlossaryTerm';
import { TermChips } from './components/TermChips';
import { TermSheet } from './components/TermSheet';
import { linkTerms } from './glossary/linkTerms';
import { useSheetSubject } from './hooks/useSheetSubject';

interface GlossaryTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/**
 * An `AppText` whose glossary terms open their definitions. A word is too small for a thumb, so the
 * whole text is the touch target, and the sheet switches between its terms.
 */
export function GlossaryText({ children, ...textProps }: GlossaryTextProps) {
  const styles = useStyles();
  const definition = useSheetSubject<GlossaryTerm>();
  const segments = linkTerms(children);
  const terms = segments.flatMap(({ term }) => term ?? []);
  const [firstTerm] = terms;
  if (!firstTerm) return <AppText {...textProps}>{children}</AppText>;

  return (
    <>
      <Touchable
        accessibilityHint={`Defines ${terms.map(({ name }) => name).join(', ')}.`}
        onPress={() => definition.open(firstTerm)}
        style={styles.target}
      >
        <AppText {...textProps}>
          {segments.map(({ text, term }) =>
            term ? (
              <Text key={term.id} style={styles.term} onPress={() => definition.open(term)}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </AppText>
      </Touchable>
      {definition.subject && (
        <TermSheet term={definition.subject} isOpen={definition.isOpen} onClose={definition.close}>
          {terms.length > 1 && (
            <TermChips terms={terms} selectedTerm={definition.subject} onSelect={definition.open} />
          )}
        </TermSheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  // A sentence often has several terms, so they are underlined and not in the accent color.
  term: {
    color: colors.text,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.accentText,
  },
}));
