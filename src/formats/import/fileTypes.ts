import { InputError } from '../../domain/parsing';

interface UnsupportedType {
  readonly extensionPattern: RegExp;
  /** Leading bytes that identify the type under any file name, one character per byte. */
  readonly signatures: readonly string[];
  readonly explanation: string;
}

const SIGNATURE_LENGTH = 4;

const UNSUPPORTED_TYPES: readonly UnsupportedType[] = [
  {
    extensionPattern: /\.(xls[xmb]?|ods|numbers)$/i,
    signatures: [],
    explanation:
      'is a spreadsheet workbook. Save the sheet as CSV (“CSV UTF-8” in Excel), or copy its cells and paste them here.',
  },
  {
    extensionPattern: /\.pdf$/i,
    signatures: ['%PDF'],
    explanation: 'is a PDF. Open it, copy its list of threads and paste that here.',
  },
  {
    extensionPattern: /\.(docx?|odt|pages|rtf)$/i,
    signatures: ['{\\rt'],
    explanation: 'is a formatted document. Open it, copy its list of threads and paste that here.',
  },
  {
    extensionPattern: /\.(xsd|xsp|pat|chart|saga)$/i,
    signatures: [],
    explanation: 'is in a design program’s own format. Export it as OXS, or paste its thread key.',
  },
  {
    extensionPattern: /\.zip$/i,
    signatures: ['PK\x03\x04', '\xD0\xCF\x11\xE0'],
    explanation:
      'is a workbook or a ZIP archive. Save the sheet as CSV, or unpack it and choose the CSV or OXS file inside.',
  },
];

/** Throws an `InputError` that names the file's type if no reader supports it. */
export function assertSupportedFile(fileName: string, bytes: Uint8Array): void {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const type =
    UNSUPPORTED_TYPES.find(({ extensionPattern }) => extensionPattern.test(fileName)) ??
    UNSUPPORTED_TYPES.find(({ signatures }) => signatures.includes(signature));
  if (type) throw new InputError(`“${fileName}” ${type.explanation}`);
}
