import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { check } from "@living-alone/rules/validation";
import { useEffect } from "react";
import { useForm } from "react-hook-form";

import useAction from "~/hooks/useAction";
import { describeError, describeProblem } from "~/i18n/errors";

// A schema's first use is slow. It is done once the form is on screen, so that saving need not wait.
const PREPARE_AFTER_MS = 400;

const resolverFor = (schema) =>
  standardSchemaResolver({
    "~standard": {
      validate(input) {
        const { value, problems } = check(schema, input);
        if (!problems) return { value };
        const issues = Object.entries(problems).map(([path, problem]) => ({
          path: path.split("."),
          message: describeProblem(problem),
        }));
        return { issues };
      },
    },
  });

/**
 * react-hook-form's form, checked by a schema of the rules, plus `{ submit, busy, error }`. `save`
 * gets the tidied values. A refusal lands beside its field when it names one, or when `fieldOf` maps
 * its code to one, and in `error` otherwise. `instant` is `useAction`'s.
 */
export default function useSchemaForm({ schema, defaultValues, save, fieldOf = {}, instant }) {
  const form = useForm({ defaultValues, resolver: resolverFor(schema) });

  useEffect(() => {
    const timer = setTimeout(() => check(schema, {}), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [schema]);

  function messagesOf(error) {
    if (fieldOf[error.code]) return [[fieldOf[error.code], describeError(error)]];
    return Object.entries(error.problems ?? {})
      .filter(([path]) => form.getValues(path) !== undefined)
      .map(([path, problem]) => [path, describeProblem(problem)]);
  }

  const { run, busy, error } = useAction(
    async (values) => {
      try {
        await save(values);
      } catch (refusal) {
        const messages = messagesOf(refusal);
        if (messages.length === 0) throw refusal;
        for (const [path, message] of messages)
          form.setError(path, { message }, { shouldFocus: true });
      }
    },
    { instant },
  );

  return { ...form, submit: () => form.handleSubmit((values) => run(values))(), busy, error };
}
