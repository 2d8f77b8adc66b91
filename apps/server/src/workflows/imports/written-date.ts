export * from '../../platform/spreadsheets/written-date';
