/** Takes the place of Node's streams in the iOS bundle. The hash class extends one, and nothing here pipes to a hash. */
export const Stream = { Transform: class {} }
