import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { radius, space } from '../theme/sizes';
import { themedStyles } from '../theme/ThemeProvider';
import { Button, type ButtonVariant } from './Button';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  /** Each button's label with its look, in the order shown. */
  choices?: Record<string, ButtonVariant>;
  dismissLabel?: string;
}

/** Resolves with the label that was chosen, or null when dismissed. */
type Ask = (question: Question) => Promise<string | null>;

type OpenQuestion = Question & { answer(choice: string | null): void };

const DialogContext = createContext<Ask | null>(null);

export function useDialog(): Ask {
  const ask = useContext(DialogContext);
  if (!ask) {
    throw new Error('useDialog needs a DialogProvider above it.');
  }
  return ask;
}

function Dialog({
  title,
  message,
  choices = {},
  dismissLabel = 'Cancel',
  answer,
}: OpenQuestion): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(null)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.dialog}>
          <Text role="heading" aria-level={2} variant="title" centred>
            {title}
          </Text>
          <Text tone="muted" centred>
            {message}
          </Text>
          {Object.entries(choices).map(([label, variant]) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => answer(label)}
            />
          ))}
          <Button
            label={dismissLabel}
            variant="secondary"
            onPress={() => answer(null)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

export function DialogProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  // A question asked while another is open waits for its turn.
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const ask = useCallback<Ask>(
    question =>
      new Promise(resolve => {
        const open: OpenQuestion = {
          ...question,
          answer: choice => {
            setQuestions(waiting => waiting.filter(each => each !== open));
            resolve(choice);
          },
        };
        Keyboard.dismiss();
        setQuestions(waiting => [...waiting, open]);
      }),
    [],
  );
  return (
    <DialogContext value={ask}>
      {children}
      {questions.length > 0 && <Dialog {...questions[0]} />}
    </DialogContext>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  scrim: { backgroundColor: colours.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg * 2,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: space.gap,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
