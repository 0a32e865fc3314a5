import { zodResolver } from '@hookform/resolvers/zod'
import { useRef } from 'react'
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form'
import type { z } from 'zod/v3'

import { ApiError, getErrorMessage } from '@/utils/errors'

export interface ApiForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submit: () => Promise<void>
  /** Shows a failed request's message beside its field, or above the submit button. */
  showError: (error: unknown) => void
}

/** The props by which a field component joins a form. */
export interface FieldProps<Input extends FieldValues, Output> {
  form: { control: Control<Input, unknown, Output> }
  name: Path<Input>
  label: string
}

interface ApiFormOptions<Input, Output> {
  schema: z.ZodType<Output, z.ZodTypeDef, Input>
  defaultValues: NoInfer<Input>
  onSubmit: (values: Output) => unknown
}

/** A form whose field names are the API's, so that the server's errors appear beside them. */
export const useApiForm = <Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Input, Output>): ApiForm<Input, Output> => {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema as z.ZodEffects<z.ZodTypeAny, Output, Input>),
    defaultValues: defaultValues as DefaultValues<Input>,
  })
  // A second tap can arrive before the button has redrawn as busy.
  const isSubmittingRef = useRef(false)

  const showError = (error: unknown): void => {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.body.fields : {})
    const ownErrors = fieldErrors.filter(([name]) => name in defaultValues)
    for (const [name, [message]] of ownErrors) {
      form.setError(name as Path<Input>, { message }, { shouldFocus: true })
    }
    if (ownErrors.length === 0) {
      form.setError('root', { message: getErrorMessage(error) })
    }
  }

  const submitValues = async (values: Output): Promise<void> => {
    try {
      await onSubmit(values)
    } catch (error) {
      showError(error)
    }
  }

  const submitForm = async (): Promise<void> => {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true
      await form.handleSubmit(submitValues)()
      isSubmittingRef.current = false
    }
  }

  return { ...form, submit: submitForm, showError }
}
