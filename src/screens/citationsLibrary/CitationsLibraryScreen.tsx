export function CitationsLibraryScreen(): null {
  return null;
}
