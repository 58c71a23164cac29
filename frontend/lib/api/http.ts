import { SECOND } from '@neeljyot/domain/dates';
import axios from 'axios';

/** In a file of its own, so that axios is first run by a request and not by the launch. */
export const http = axios.create({ timeout: 10 * SECOND, validateStatus: null });
