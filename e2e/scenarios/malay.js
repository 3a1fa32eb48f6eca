import assert from 'node:assert/strict';
import { seeNotifications } from '../support/news.js';
import { card, seeStatus, signIn } from '../support/steps.js';
import { eventually } from '../support/user.js';

async function signUp(user, takenEmail) {
  await user.tap('Daftar akaun');
  await user.type('Nama penuh', 'Aminah binti Contoh');
  await user.type('Nombor telefon bimbit', '012-345 6789');
  await user.type('E-mel', takenEmail);
  await user.type('Kata laluan', 'laut china selatan');
  await user.tap('Daftar akaun');
  await user.see('Akaun dengan e-mel ini sudah wujud');
  await user.type('E-mel', 'aminah@example.com');
  await user.tap('Daftar akaun');
}

async function book(user, plate) {
  await user.tap('Penghantaran baharu');
  await user.tap(/^Pelabuhan Klang → Pelabuhan Kuching/);
  await user.tap('Teruskan');
  await user.type('Nombor plat', plate);
  await user.type('Jenama', 'perodua');
  await user.tap(/^Perodua Myvi, Kecil/);
  await user.tap('Putih');
  await user.seeValue('Warna', 'Putih');
  await user.seeChosen('Putih');
  await user.tap('Semak tempahan');
  await user.tap('Sahkan tempahan');
  await user.see('Tempahan disahkan');
}

export default {
  async 'a phone set to Malay signs up, books, cancels and hears of an update in Malay'(scene) {
    const { user, world } = scene;
    user.setDeviceLanguage('ms-MY');
    await user.restart();
    await signUp(user, (await world.customer()).email);
    await book(user, 'VAB 1');
    await user.tap('Batalkan tempahan');
    await user.tap('Ya, batalkan');
    await user.see('Tempahan dibatalkan');
    await seeStatus(user, 'Dibatalkan');
    await user.tap('Kembali');
    await book(user, 'VAB 2');
    const booking = (await world.bookings()).find(({ plate }) => plate === 'VAB2');
    assert.equal(booking.colour, 'White');
    await user.tap(/^Cetak/);
    await eventually(async () =>
      assert.match((await user.printed())[0], /lang="ms.*Putih.*Ini bukan resit/s),
    );

    user.setDeviceLanguage('en-MY');
    await user.switchTo('desk');
    await signIn(user, await world.staff());
    await user.tap(card(booking));
    await user.see('White');
    await user.tap('Back');
    await user.tap('Profile');
    await user.tap('Bahasa Melayu');
    await user.tap('Giliran');
    await user.tap(card(booking));
    await user.see('Warna putih');
    await user.type('Nota (jika ada)', 'Kunci diterima');
    await user.tap('Simpan kemas kini');
    await user.tap('Ya, simpan');
    await user.see('VAB2 disimpan sebagai Diterima di Pelabuhan');

    user.setDeviceLanguage('ms-MY');
    await user.switchTo('own');
    await seeNotifications(user, booking, ['Diterima di Pelabuhan']);
    await user.tapNotification();
    await seeStatus(user, 'Diterima di Pelabuhan');
    await user.see('Kunci diterima');
  },
};
