import { readFileSync, writeFileSync } from 'node:fs';
import { API_PAGE, withEndpointTable } from './endpointTable';

writeFileSync(API_PAGE, withEndpointTable(readFileSync(API_PAGE, 'utf8')));
