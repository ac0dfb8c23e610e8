import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AfterSave, Saving } from '../../components/Admin/SaveButtons';
import { errorText } from '../../i18n/errorText';
import { showToast, useOffline } from '../../store';
import {
  refusedField,
  showRefusal,
  type FieldsByCode,
} from '../staff/refusedFields';

interface Options<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Resolves to the name of what was saved. */
  send: (values: Values) => Promise<string>;
  refused: FieldsByCode<Values>;
  /** What the next entry starts with after "Save and add another", and where its cursor goes. */
  carryOver: (saved: Values) => Values;
  firstField: FieldPath<Values>;
}

/** Saves a form, then leaves it or empties it for the next entry. A failure keeps what was typed. */
export function useSaving<Values extends FieldValues>({
  form,
  send,
  refused,
  carryOver,
  firstField,
}: Options<Values>): Saving & { unsaved: boolean } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const [after, setAfter] = useState<AfterSave>('leave');
  const [failure, setFailure] = useState<string>();
  const [saved, setSaved] = useState<{ next: Values | null } | null>(null);
  const { isDirty, isSubmitting } = form.formState;
  const leaving = saved?.next === null;

  // After the render, when the form has finished submitting and no longer guards against leaving.
  useEffect(() => {
    if (saved === null || isSubmitting) return;
    if (saved.next === null) return navigation.goBack();
    form.setFocus(firstField);
    form.reset(saved.next);
  }, [saved, isSubmitting, navigation, form, firstField]);

  function save(then: AfterSave): void {
    if (offline || isSubmitting) return;
    setAfter(then);
    setFailure(undefined);
    setSaved(null);
    void form.handleSubmit(async values => {
      try {
        showToast(t('admin.form.saved', { name: await send(values) }));
        setSaved({ next: then === 'another' ? carryOver(values) : null });
      } catch (error) {
        if (refusedField(error, refused)) showRefusal(t, form, error, refused);
        else setFailure(errorText(t, error));
      }
    })();
  }

  return {
    save,
    after,
    failure,
    busy: isSubmitting,
    unsaved: isDirty && !leaving,
  };
}
