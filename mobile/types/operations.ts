import type { paths } from '@/types/api.generated'

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'

/** The paths that define method `M`. */
export type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends undefined ? never : P
}[keyof paths]

type Operation<M extends Method, P extends keyof paths> = Required<NonNullable<paths[P][M]>>

type ContentOf<T> = T extends { content: infer Content } ? Content[keyof Content] : void

export type ParametersOf<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { parameters: infer Parameters } ? Parameters : never

export type QueryOf<P extends PathOf<'get'>> =
  ParametersOf<'get', P> extends { query?: infer Query } ? Query : never

export type BodyOf<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { requestBody: infer Body } ? ContentOf<Body> : never

export type ResultOf<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: infer Responses }
    ? ContentOf<Responses[keyof Responses & (200 | 201 | 204)]>
    : never

export interface Page<Item> {
  results: Item[]
  next: string | null
}
