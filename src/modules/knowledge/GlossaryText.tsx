import type { ComponentProps } from 'react';
import { Text } from 'react-native';

import { AppText } from '../../components/AppText';
import { createStylesHook } from '../../hooks/createStylesHook';
import type { GlossaryTerm } from '../../models/GlossaryTerm';
import { TermSheet } from './components/TermSheet';
import { linkTerms } from './glossary/linkTerms';
import { useSheetSubject } from './hooks/useSheetSubject';

interface GlossaryTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** An `AppText` whose glossary terms open their definitions. */
export function GlossaryText({ children, ...textProps }: GlossaryTextProps) {
  const styles = useStyles();
  const definition = useSheetSubject<GlossaryTerm>();

  return (
    <>
      <AppText {...textProps}>
        {linkTerms(children).map(({ text, term }) =>
          term ? (
            <Text
              key={term.id}
              role="link"
              accessibilityHint="Shows the definition."
              style={styles.term}
              onPress={() => definition.open(term)}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </AppText>
      {definition.subject && (
        <TermSheet
          term={definition.subject}
          isOpen={definition.isOpen}
          onClose={definition.close}
        />
      )}
    </>
  );
}

// A sentence often has several terms, so they are underlined and not in the accent color.
const useStyles = createStylesHook((colors) => ({
  term: {
    color: colors.text,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.accentText,
  },
}));
