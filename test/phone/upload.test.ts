import FormData from 'react-native/Libraries/Network/FormData';
import { z } from 'zod';

// Android rejects a FormData body under axios's default content type.
test('an upload leaves its content type to the platform', async () => {
  const headerNames: string[] = [];
  class FakeXmlHttpRequest {
    status = 200;
    onloadend = () => {};
    open() {}
    setRequestHeader = (name: string) => headerNames.push(name);
    send = () => this.onloadend();
  }
  Object.assign(globalThis, { FormData, XMLHttpRequest: FakeXmlHttpRequest });
  // axios selects its adapter from the globals when it loads.
  const { HttpClient } = require('../../app/src/config/HttpClient');
  const formData = new FormData();
  formData.append('photo', { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' });

  await new HttpClient('https://katori.test').postData(z.unknown(), '/meals/analyse', formData);

  expect(headerNames).toEqual(['Accept']);
});
