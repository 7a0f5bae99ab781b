import { commonStyles } from '@Components/commonStyles';
import { TextField } from '@Components/Fields/TextField';
import { Icon } from '@Components/Icon';
import { DiscardSheet } from '@Components/Sheet';
import { Row } from '@Components/Stack';
import { Touchable } from '@Components/Touchable';
import { CONTROL_HEIGHT, RADIUS } from '@Constants/layout';
import { useOpenSheet, useTheme, useTranslate } from '@Contexts/contexts';
import { parseTaskList } from '@Domain/Tasks/parseTaskList';
import { MAX_TITLE_LENGTH, titleSchema } from '@Domain/Validation/fields';
import { useRunAction } from '@Hooks/useRunAction';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { addTasks, readTaskDefaults } from '@UseCases/Tasks/editTasks';
import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

/** About how many characters fit on one line of the field. */
const LINE_LENGTH = 24;

/** Adds a task on each Return and keeps the keyboard open. A pasted list adds a task per line. */
export function RapidEntry() {
  const t = useTranslate();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const openSheet = useOpenSheet();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const savedText = useRef('');
  const titleCount = parseTaskList(text).length;

  usePreventRemove(titleCount > 0, ({ data }) =>
    openSheet(<DiscardSheet onDiscard={() => navigation.dispatch(data.action)} />),
  );

  function submitText(submittedText: string) {
    const titles = parseTaskList(submittedText);
    const longIndex = titles.findIndex((title) => !titleSchema.safeParse(title).success);
    if (titles.length === 0) return setError(t('validation.required'));
    if (longIndex >= 0) {
      const limit = t('validation.maxLength', { value: MAX_TITLE_LENGTH });
      return setError(
        titles.length > 1 ? t('tasks.lineError', { lineNumber: longIndex + 1, limit }) : limit,
      );
    }
    void runAction((context) => {
      addTasks(
        context,
        titles.map((title) => ({ ...readTaskDefaults(context), title })),
      );
      context.device.playHaptic('success');
      savedText.current = submittedText.endsWith('\n') ? submittedText : '';
      setText('');
    });
  }

  // The field is multiline so that a pasted list keeps its lines. Return therefore arrives as text.
  function changeText(nativeText: string) {
    // The native field ignores being cleared if another key arrived first, and sends saved text again.
    if (!nativeText.startsWith(savedText.current)) savedText.current = '';
    const changedText = nativeText.slice(savedText.current.length);
    const isReturn = changedText.endsWith('\n') && changedText.length > text.length;
    setError(undefined);
    setText(isReturn ? changedText.trimEnd() : changedText);
    if (isReturn) submitText(changedText);
  }

  return (
    <Row gap={8} align="flex-start" style={[commonStyles.inset, styles.entry]}>
      <TextField
        fill
        multiline
        isLabelInline
        label={t('tasks.quickAdd')}
        numberOfLines={clamp(Math.max(titleCount, Math.ceil(text.length / LINE_LENGTH)), 1, 5)}
        value={text}
        error={error}
        onChange={changeText}
      />
      <Touchable
        aria-label={t('tasks.add', { count: Math.max(1, titleCount) })}
        onPress={() => submitText(text)}
        style={[styles.button, commonStyles.centered, { backgroundColor: colors.primary }]}
      >
        <Icon name="arrow-up" size={22} color="onPrimary" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: 6 },
  button: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: RADIUS.card },
});
