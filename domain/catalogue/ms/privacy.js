export const privacy = {
  title: 'Notis privasi',
  operator: (name) =>
    `Perkhidmatan ini dikendalikan oleh ${name}, yang bertanggungjawab atas data anda.`,
  sections: [
    [
      'Data yang kami kumpul',
      'Anda memberi kami nama, alamat e-mel, nombor telefon bimbit dan kata laluan anda, serta butiran setiap kenderaan dan tempahan. Jika anda menamakan wakil untuk mengambil kenderaan, anda memberi kami nama dan nombor telefon bimbitnya, jadi sila minta izinnya dahulu. Kami merekodkan setiap langkah penghantaran, kakitangan yang memasukkannya dan sebarang nota mereka, serta sama ada anda atau wakil anda yang mengambil kenderaan, berserta nama wakil itu. Kami juga menyimpan pilihan bahasa anda dan sama ada anda mahukan kemas kini melalui e-mel. Aplikasi ini menghantar pengecam rawak untuk pemberitahuan, dan kami menyimpan nilai cincangan (hash) alamat rangkaian setiap log masuk selama 90 hari, untuk menghalang orang lain meneka kata laluan anda. Kami tidak mengumpul data analitik atau lokasi.',
    ],
    [
      'Tujuan',
      'Untuk mengendalikan akaun anda, menghantar kenderaan anda, menunjukkan statusnya dan menghubungi anda mengenainya, serta untuk menunjukkan kemudian siapa yang menerima dan mengambilnya. Nota, sebab, wakil dan kemas kini melalui e-mel tidak wajib. Tanpa maklumat yang lain, kami tidak dapat menerima tempahan.',
    ],
    [
      'Siapa yang melihatnya',
      'Kakitangan pelabuhan kami melihat nama, nombor telefon bimbit, alamat e-mel dan tempahan anda, serta wakil yang anda namakan. Mereka boleh mencari tempahan dengan nama atau nombor telefon anda atau wakil anda. Kami mungkin menyalin tempahan, berserta nama dan alamat e-mel anda, ke dalam rekod perakaunan kami. Penyedia e-mel kami mengendalikan e-mel yang mengandungi kod anda dan, jika anda menghidupkannya, kemas kini anda. Kami tidak menjual data anda atau menggunakannya untuk pemasaran.',
    ],
    [
      'Cara kami menyimpannya',
      'Data disulitkan semasa dihantar kepada kami, dan kata laluan anda hanya disimpan dalam bentuk nilai cincangan. Salinan tempahan anda kekal pada peranti anda sehingga anda log keluar. Kami menyimpan data anda, dan data wakil anda, sehingga anda memohon pemadaman; salinan sandaran dipadam apabila digantikan.',
    ],
    [
      'Hak anda',
      'Di bawah Akta Perlindungan Data Peribadi 2010, anda boleh mengakses dan membetulkan data anda, mengehadkan penggunaannya atau menarik balik persetujuan anda. Gunakan halaman Profil untuk mengubah butiran, mematikan kemas kini melalui e-mel atau memohon pemadaman. Untuk permintaan lain atau aduan, hubungi kakitangan kami di Pelabuhan Klang, Kota Kinabalu atau Kuching.',
    ],
  ],
};
