import { apiUrl } from './addresses';

/** A JSON object of the API. Pass a type argument to a request for a precise type. */
export type Row = { id: string } & Record<string, any>;

/** Calls the development server, signed in when given `accessToken`. Throws unless it gets a 2xx. */
export class ApiClient {
  constructor(private readonly accessToken?: string) {}

  get<Body = Row>(path: string): Promise<Body> {
    return this.sendRequest('GET', path);
  }

  /** Returns the `items` of a list's first page. */
  async list<Item = Row>(path: string): Promise<Item[]> {
    return (await this.get<{ items: Item[] }>(path)).items;
  }

  post<Body = Row>(path: string, body?: object): Promise<Body> {
    return this.sendRequest('POST', path, body);
  }

  put<Body = Row>(path: string, body: object): Promise<Body> {
    return this.sendRequest('PUT', path, body);
  }

  patch<Body = Row>(path: string, body: object): Promise<Body> {
    return this.sendRequest('PATCH', path, body);
  }

  delete(path: string): Promise<void> {
    return this.sendRequest('DELETE', path);
  }

  private async sendRequest<Body>(method: string, path: string, body?: object): Promise<Body> {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(this.accessToken && { Authorization: `Bearer ${this.accessToken}` }),
      },
      body: body && JSON.stringify(body),
    });
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${responseText}`);
    }
    return responseText ? JSON.parse(responseText) : (undefined as Body);
  }
}

export const anonymousApi = new ApiClient();
