import { findSourceFiles, readSourceFile } from '../findSourceFiles';

const SHIPPED_FILES = findSourceFiles('.swift').filter((file) => !file.includes('/Tests/'));

function findFilesMatching(pattern: RegExp): string[] {
  return SHIPPED_FILES.filter((file) => pattern.test(readSourceFile(file)));
}

test('only the file type that excludes its directory from backup stores data', () => {
  const writingFiles = findFilesMatching(/\.write\(\s*to:|createFile|UserDefaults|@AppStorage/);
  expect(writingFiles).toEqual(['modules/labour-bridge/ios/Core/Shared/JsonFile.swift']);
  expect(findFilesMatching(/isExcludedFromBackup = true/)).toEqual(writingFiles);
});

test('no view has literal words', () => {
  expect(findFilesMatching(/\b(Text|Label|Button|accessibilityLabel)\((verbatim: )?"\w/)).toEqual(
    [],
  );
});

test('no view has a colour that is not from the theme', () => {
  expect(findFilesMatching(/\bColor[.(]/)).toEqual([]);
});
