/** Holds a form's values and errors outside React, so that each field subscribes to its own. */
export function createFormStore(initialValues) {
  const listeners = new Set();
  let values = initialValues;
  let errors = {};

  const notifyListeners = () => listeners.forEach((listener) => listener());

  return {
    getValues: () => values,
    getErrors: () => errors,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Also clears the error of the field `name`. */
    setValue(name, value) {
      values = { ...values, [name]: value };
      errors = { ...errors, [name]: undefined };
      notifyListeners();
    },

    setErrors(newErrors) {
      errors = newErrors;
      notifyListeners();
    },
  };
}
