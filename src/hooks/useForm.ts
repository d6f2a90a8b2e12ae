import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import type { FormErrors, FormResult } from '@/domain/formResult';

export interface Form<Values, Result> {
  values: Values;
  setFields(fields: Partial<Values>): void;
  /** Empty until the first `validateForm`; from then on it follows each change. */
  errors: FormErrors<Values>;
  hasChanges: boolean;
  /** Returns null when a field is invalid. */
  validateForm(): Result | null;
}

/** The state of a small form. `parseValues` is its rule from the domain layer. */
export function useForm<Values extends object, Result>(
  initialValues: Values,
  parseValues: (values: Values) => FormResult<Values, Result>,
): Form<Values, Result> {
  const [baseline] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [showsErrors, setShowsErrors] = useState(false);
  const result = parseValues(values);

  return {
    values,
    setFields: (fields) => setValues((current) => ({ ...current, ...fields })),
    errors: showsErrors && !result.ok ? result.errors : {},
    hasChanges: !isEqual(values, baseline),
    validateForm() {
      setShowsErrors(true);
      return result.ok ? result.value : null;
    },
  };
}
