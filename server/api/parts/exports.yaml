components:
  parameters:
    CsvDecimalMark:
      name: decimalMark
      in: query
      description: |
        For CSV. `point` gives `1250.25` between commas, `comma` gives `1250,25` between
        semicolons. When absent: `point` for an account in English, else `comma`.
      schema: { $ref: '#/components/schemas/DecimalMark' }
  responses:
    ExportFile:
      description: The file, with the media type of its format.
      headers:
        Content-Disposition:
          required: true
          schema: { type: string }
      content:
        '*/*':
          schema: { type: string, format: binary }
  schemas:
    DecimalMark: { type: string, enum: [point, comma] }
