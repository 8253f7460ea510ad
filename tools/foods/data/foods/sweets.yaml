- category: sweet
  cuisine: north
  meals: snack
  foods:
    gulab_jamun:
      aliases: gulab jamoon, jamoon, गुलाब जामुन
      popularity: 3
      cuisine: panIndian
      portions: piece 40, katori 140
      serving: 2
      recipe: khoa 11, maida 3, frying_oil 2.6, sugar 15
    kala_jamun:
      aliases: kala jam
      portions: piece 45
      recipe: khoa 14, chhena 3, maida 3, frying_oil 3.4, sugar 16
    jalebi:
      aliases: jilebi, jilipi, जलेबी
      popularity: 3
      cuisine: panIndian
      portions: piece 25, plate 100
      serving: 2
      recipe: maida 6.5, frying_oil 3.3, sugar 11.5
    imarti:
      aliases: jangiri, amriti, इमरती
      portions: piece 45
      recipe: urad 9, frying_oil 6, sugar 21
    laddu:
      name: Boondi laddu
      aliases: laddu, ladoo, laddoo, motichoor laddu, motichur ladoo, लड्डू
      popularity: 3
      cuisine: panIndian
      portions: piece 40
      recipe: besan 11, frying_oil 5, ghee 3, sugar 17
    besan_laddu:
      aliases: besan ladoo, besan ke laddu, बेसन लड्डू
      popularity: 2
      cuisine: panIndian
      portions: piece 35
      recipe: besan 15, ghee 8, sugar 12.5
    rava_laddu:
      aliases: suji ladoo, rava ladoo
      cuisine: south
      portions: piece 32
      recipe: suji 13, sugar 11.5, ghee 4.5, cashews 1, milk 2
    coconut_laddu:
      aliases: nariyal ladoo, narkel naru
      cuisine: panIndian
      portions: piece 28
      recipe: dry_coconut 10, condensed_milk 18
    til_laddu:
      aliases: til ke laddu, tilgul, ellu urundai, tilkut, तिल लड्डू
      cuisine: panIndian
      portions: piece 20
      recipe: sesame 11, jaggery 9
    gond_laddu:
      aliases: pinni, dink ladoo, atta ladoo, methi ladoo, गोंद के लड्डू
      portions: piece 40
      recipe: atta 14, ghee 10, jaggery 12, nuts 5
    dry_fruit_laddu:
      aliases: dates ladoo, khajur barfi, anjeer barfi, energy ball
      cuisine: panIndian
      portions: piece 28
      recipe: dates 16, nuts 11, ghee 1
    ragi_laddu:
      aliases: nachni ladoo
      cuisine: south
      portions: piece 30
      recipe: ragi_flour 13, jaggery 11, ghee 5, peanuts 2
    sunnundalu:
      aliases: urad dal laddu
      cuisine: south
      portions: piece 32
      recipe: urad 14, jaggery 12, ghee 7
    murmura_laddu:
      aliases: pori urundai, moa
      cuisine: panIndian
      portions: piece 18
      recipe: puffed_rice 7, jaggery 11
    barfi:
      aliases: burfi, milk barfi, khoya barfi, mawa barfi, mithai, sweets, बर्फी, मिठाई
      popularity: 3
      cuisine: panIndian
      portions: piece 30
      recipe: khoa 23, sugar 9
    kaju_katli:
      aliases: kaju barfi, kaju katri, kaju roll, काजू कतली
      popularity: 3
      cuisine: panIndian
      portions: piece 12
      serving: 2
      recipe: cashews 6.8, sugar 4.6
    badam_barfi:
      aliases: badam katli, pista barfi
      portions: piece 20
      recipe: almonds 10.5, sugar 7.5, ghee 1
    besan_barfi:
      aliases: mohanthal, magas
      portions: piece 32
      recipe: besan 11, ghee 7.5, sugar 11, khoa 2
    coconut_barfi:
      aliases: nariyal barfi, kopra pak, coconut vadi, naralachi vadi
      cuisine: panIndian
      portions: piece 30
      recipe: coconut 17, sugar 13, milk 8
    chocolate_barfi:
      portions: piece 30
      recipe: khoa 21, sugar 9, cocoa_powder 1.5
    milk_cake:
      aliases: alwar milk cake, dodha barfi
      popularity: 2
      portions: piece 40
      recipe: full_cream_milk 125, sugar 11, ghee 1.5
    kalakand:
      aliases: कलाकंद
      popularity: 2
      portions: piece 40
      recipe: chhena 22, condensed_milk 20
    peda:
      aliases: pedha, doodh peda, dharwad peda, kesar peda, palkova, पेड़ा
      popularity: 2
      cuisine: panIndian
      portions: piece 22
      recipe: khoa 16.5, sugar 7
    soan_papdi:
      aliases: son papdi, patisa, सोन पापड़ी, sohan papdi
      popularity: 2
      cuisine: panIndian
      portions: piece 22
      recipe: besan 4, maida 3.5, ghee 5, sugar 10
    mysore_pak:
      aliases: mysorepak, मैसूर पाक
      popularity: 2
      cuisine: south
      portions: piece 35
      recipe: besan 7, ghee 14, sugar 14
    sohan_halwa:
      portions: piece 40
      recipe: cornflour 7, sugar 18, ghee 11, nuts 4
    bombay_halwa:
      aliases: karachi halwa, kozhikode halwa
      cuisine: west
      portions: piece 35
      recipe: cornflour 4.5, sugar 18, ghee 3.5, cashews 1.5
    petha:
      aliases: agra petha, पेठा
      portions: piece 40
      recipe: ash_gourd 32, sugar 26
    ghevar:
      aliases: ghewar, malai ghevar, घेवर
      cuisine: west
      portions: piece 90
      recipe: maida 22, ghee 12, frying_oil 12, sugar 30, milk 12
    balushahi:
      aliases: badusha, balu shahi, बालूशाही
      portions: piece 45
      recipe: maida 17, ghee 4.5, frying_oil 5.5, sugar 14
    gujiya:
      aliases: gujia, chandrakala, गुजिया, ghughra
      popularity: 2
      portions: piece 45
      recipe: maida 14, khoa 11, sugar 9, nuts 2.5, frying_oil 7
    kajjikaya:
      aliases: karanji, karjikai, nevri
      cuisine: south
      portions: piece 38
      recipe: maida 14, dry_coconut 7, sugar 9, frying_oil 6
    malpua:
      aliases: malpura, pua, मालपुआ
      popularity: 2
      portions: piece 60
      recipe: maida 14, milk 22, khoa 5, frying_oil 7, sugar 17
    gulgule:
      aliases: gulgula
      portions: piece 18
      serving: 4
      recipe: atta 7.5, jaggery 4.5, frying_oil 2.2
    shankarpali:
      aliases: shakarpara, shakkar pare, shankarpale
      cuisine: west
      portions: handful 22, katori 65, piece 4
      recipe: maida 58, sugar 21, ghee 8, frying_oil 17
      yield: 100
    boondi:
      name: Sweet boondi
      aliases: boondi, meethi boondi, bundi, बूंदी
      cuisine: panIndian
      portions: serving 50, katori 95, handful 28
      recipe: besan 14, frying_oil 10, sugar 22
    chikki:
      aliases: peanut chikki, groundnut chikki, kadalai mittai, gur patti, चिक्की
      popularity: 2
      cuisine: west
      portions: piece 22
      recipe: roasted_peanuts 12, jaggery 10
    gajak:
      aliases: rewri, til chikki, गजक
      portions: piece 20
      recipe: sesame 9, jaggery 11
    sukhdi:
      aliases: gol papdi, gur papdi
      cuisine: west
      portions: piece 28
      recipe: atta 11.5, ghee 8, jaggery 9
    sutar_feni:
      aliases: sutarfeni, pheni
      cuisine: west
      portions: piece 40
      recipe: maida 15, ghee 11, sugar 14, nuts 1
    anarsa:
      aliases: anarse
      cuisine: west
      portions: piece 28
      recipe: raw_rice 12, jaggery 9, frying_oil 5, poppy_seeds 1
    thekua:
      aliases: ठेकुआ
      cuisine: east
      portions: piece 30
      recipe: atta 16, jaggery 8, ghee 2, frying_oil 4
    kakinada_khaja:
      aliases: khaja, madatha kaja, chiroti
      cuisine: south
      portions: piece 45
      recipe: maida 15, frying_oil 7, sugar 18
    adhirasam:
      aliases: athirasam, kajjaya
      cuisine: south
      portions: piece 40
      recipe: raw_rice 16, jaggery 14, frying_oil 5.5
    ariselu:
      aliases: arisa pitha
      cuisine: south
      portions: piece 45
      recipe: raw_rice 18, jaggery 15, sesame 1.5, frying_oil 6.5
    gavvalu:
      cuisine: south
      portions: handful 25, piece 5, katori 75
      recipe: maida 52, jaggery 28, frying_oil 20
      yield: 100
    poornalu:
      aliases: boorelu, suzhiyan, sukhiyan
      cuisine: south
      portions: piece 45
      serving: 2
      recipe: split_chana 9, jaggery 10, dosa_grains 7, frying_oil 4.5
    pootharekulu:
      aliases: putharekulu
      cuisine: south
      portions: piece 25
      recipe: rice_flour 7, sugar 11, ghee 5.5, nuts 2
    unniyappam:
      aliases: neyyappam, unni appam
      cuisine: south
      portions: piece 25
      serving: 3
      recipe: raw_rice 8.5, jaggery 6.5, banana 4, coconut 1, frying_oil 2.6
    ela_ada:
      aliases: patoli
      cuisine: south
      portions: piece 75
      recipe: rice_flour 20, coconut 15, jaggery 14
    modak:
      aliases: ukadiche modak, sweet kozhukattai, kozhukattai, मोदक
      popularity: 2
      cuisine: west
      portions: piece 42
      serving: 2
      recipe: rice_flour 10, coconut 11, jaggery 8, ghee 0.7
    puran_poli:
      aliases: holige, obbattu, bobbatlu, boli, पूरन पोली
      popularity: 2
      cuisine: west
      portions: piece 75
      recipe: atta 19, split_chana 15, jaggery 18, ghee 5
    rasgulla:
      aliases: rosogolla, rasagola, roshogolla, rajbhog, रसगुल्ला, রসগোল্লা
      popularity: 3
      cuisine: east
      portions: piece 50
      serving: 2
      recipe: chhena 13, sugar 16
    rasmalai:
      aliases: ras malai, rasamalai, रसमलाई
      popularity: 3
      cuisine: east
      portions: piece 70, katori 150
      serving: 2
      recipe: chhena 13, full_cream_milk 62, sugar 13, nuts 1
    sandesh:
      aliases: sondesh, nolen gur sandesh, संदेश
      popularity: 2
      cuisine: east
      portions: piece 28
      recipe: chhena 23, sugar 7
    cham_cham:
      aliases: chum chum, chomchom, चमचम
      cuisine: east
      portions: piece 50
      recipe: chhena 17, sugar 18, khoa 4
    langcha:
      aliases: lyangcha
      cuisine: east
      portions: piece 55
      recipe: chhena 11, khoa 6, maida 3.5, frying_oil 4, sugar 20
    ledikeni:
      aliases: pantua
      cuisine: east
      portions: piece 45
      recipe: chhena 14, maida 3, frying_oil 3.2, sugar 16
    chhena_poda:
      aliases: chena poda
      cuisine: east
      portions: piece 60
      recipe: chhena 48, sugar 15, suji 3
    chhena_jalebi:
      aliases: chanar jilipi, paneer jalebi
      cuisine: east
      portions: piece 50
      recipe: chhena 16, maida 3, frying_oil 4.5, sugar 17
    patishapta:
      cuisine: east
      portions: piece 60
      recipe: maida 8, rice_flour 5, milk 20, coconut 9, khoa 6, jaggery 9, ghee 1.5
    pithe:
      aliases: pitha, puli pithe, manda pitha, bhapa pitha
      cuisine: east
      portions: piece 45
      serving: 2
      recipe: rice_flour 14, coconut 7, jaggery 8
    til_pitha:
      cuisine: northEast
      portions: piece 25
      serving: 2
      recipe: rice_flour 13, sesame 4.5, jaggery 5.5
    lavang_latika:
      aliases: lobongo lotika
      cuisine: east
      portions: piece 50
      recipe: maida 15, khoa 10, sugar 14, frying_oil 7
    bebinca:
      cuisine: west
      portions: slice 55
      recipe: coconut_milk 30, egg_yolk 9, sugar 18, maida 6, ghee 3.5
    shahi_tukda:
      aliases: shahi tukra, शाही टुकड़ा
      portions: piece 95
      recipe: bread 20, ghee 9, rabri 50, sugar 10
    aam_papad:
      aliases: mango leather
      cuisine: panIndian
      portions: piece 15
      recipe: mango 36, sugar 6
    rasabali:
      cuisine: east
      portions: piece 75
      recipe: chhena 20, frying_oil 3, rabri 45, sugar 4
    mihidana:
      aliases: sitabhog
      cuisine: east
      portions: serving 50, katori 110
      recipe: besan 9, rice_flour 4, frying_oil 8, sugar 20
    mahim_halwa:
      aliases: ice halwa
      cuisine: west
      portions: piece 20
      recipe: suji 3, sugar 10, ghee 3.5, milk 12
    bal_mithai:
      portions: piece 35
      recipe: khoa 23, sugar 14
    sel_roti:
      cuisine: northEast
      portions: piece 55
      recipe: raw_rice 26, sugar 8, ghee 2, frying_oil 7
    mawa_kachori:
      cuisine: west
      portions: piece 85
      recipe: maida 22, khoa 22, nuts 4, ghee 4, frying_oil 9, sugar 20
    baklava:
      cuisine: foreign
      portions: piece 35
      recipe: maida 8, nuts 9, butter 6, sugar 9
    kunafa:
      cuisine: foreign
      portions: serving 130
      recipe: raw_vermicelli 32, butter 17, mozzarella 36, sugar 30, pistachios 3

- category: sweet
  meals: snack, dinner
  portions: katori 150
  foods:
    kheer:
      aliases: rice kheer, chawal ki kheer, payasam, payesh, paal payasam, rice pudding, खीर, payokh, paramannam, పాయసం, পায়েস, பாயசம்
      popularity: 3
      recipe: full_cream_milk 150, raw_rice 11, sugar 16, nuts 2
    seviyan_kheer:
      aliases: seviyan, sevai, semiya payasam, vermicelli kheer, sewai, सेवई
      popularity: 2
      recipe: milk 140, raw_vermicelli 13, sugar 16, ghee 2.5, nuts 2
      raw: raw_vermicelli
    sabudana_kheer:
      aliases: javvarisi payasam
      recipe: milk 130, sabudana 14, sugar 15
    makhana_kheer:
      cuisine: north
      recipe: milk 170, makhana 8, sugar 14, ghee 2, nuts 2
    paruppu_payasam:
      aliases: moong dal payasam, parippu pradhaman
      cuisine: south
      recipe: moong 15, jaggery 26, coconut_milk 40, ghee 4
    ada_pradhaman:
      aliases: pradhaman, palada
      cuisine: south
      recipe: rice_flour 14, jaggery 29, coconut_milk 52, ghee 4
    chak_hao_kheer:
      aliases: black rice kheer
      cuisine: northEast
      recipe: milk 145, raw_brown_rice 15, sugar 15
    chhena_kheeri:
      aliases: chhanar payesh, paneer kheer
      cuisine: east
      recipe: milk 150, chhena 30, sugar 17
    doodhpak:
      aliases: doodh pak
      cuisine: west
      recipe: full_cream_milk 175, raw_rice 6, sugar 16, nuts 3
    phirni:
      aliases: firni, फिरनी
      popularity: 2
      cuisine: north
      recipe: full_cream_milk 140, raw_rice 12, sugar 17, nuts 2
    sheer_khurma:
      aliases: sheer korma
      cuisine: north
      recipe: full_cream_milk 135, raw_vermicelli 9, dates 8, sugar 11, nuts 7, ghee 4
    basundi:
      aliases: बासुंदी
      cuisine: west
      recipe: full_cream_milk 260, sugar 18, nuts 3
    rabri:
      aliases: rabdi, रबड़ी
      popularity: 2
      cuisine: north
      portions: serving 100, katori 160
      recipe: full_cream_milk 240, sugar 14, nuts 2
    shrikhand:
      aliases: shreekhand, श्रीखंड
      popularity: 2
      cuisine: west
      portions: serving 100, katori 170
      recipe: hung_curd 80, cream 8, sugar 42
    amrakhand:
      aliases: mango shrikhand
      cuisine: west
      portions: serving 100, katori 170
      recipe: shrikhand 80, mango 22
    mishti_doi:
      aliases: misti doi, bhapa doi, মিষ্টি দই
      popularity: 2
      cuisine: east
      portions: cup 100, katori 155
      recipe: full_cream_milk 110, jaggery 15
      density: 1.05
    aamras:
      aliases: aam ras, mango pulp, आमरस, keri no ras
      popularity: 2
      cuisine: west
      portions: katori 155
      recipe: mango 140, sugar 8
    gajar_halwa:
      aliases: gajar ka halwa, carrot halwa, gajrela, गाजर का हलवा
      popularity: 3
      cuisine: north
      portions: katori 130
      recipe: carrot 125, full_cream_milk 80, sugar 22, ghee 9, khoa 8, nuts 3
    suji_halwa:
      aliases: halwa, sheera, sooji halwa, suji ka halwa, rava kesari, kesari bath, kesari, हलवा, सूजी का हलवा
      popularity: 3
      portions: katori 130
      recipe: suji 27, sugar 29, ghee 17, cashews 2
    moong_dal_halwa:
      aliases: moong halwa, मूंग दाल हलवा
      popularity: 2
      cuisine: north
      portions: katori 130
      recipe: moong 27, ghee 25, sugar 31, milk 50, nuts 3
    atta_halwa:
      aliases: kada prasad, karah prasad, wheat halwa, tirunelveli halwa
      cuisine: north
      portions: katori 130
      recipe: atta 26, ghee 25, sugar 29
    besan_halwa:
      cuisine: north
      portions: katori 130
      recipe: besan 30, ghee 22, sugar 29, milk 40
    lauki_halwa:
      aliases: dudhi halwa, kashi halwa
      cuisine: north
      portions: katori 130
      recipe: bottle_gourd 160, full_cream_milk 70, sugar 24, ghee 9, khoa 12
    badam_halwa:
      aliases: almond halwa
      cuisine: south
      portions: serving 60, katori 150
      recipe: almonds 19, sugar 19, ghee 10, milk 15
    lapsi:
      aliases: fada lapsi
      cuisine: west
      portions: katori 135
      recipe: raw_dalia 30, jaggery 28, ghee 12
    churma:
      aliases: churma ladoo, चूरमा
      cuisine: west
      portions: katori 100
      recipe: atta 48, ghee 24, jaggery 27
    panjiri:
      aliases: पंजीरी
      cuisine: north
      portions: tbsp 12, katori 95
      recipe: atta 42, ghee 24, sugar 27, nuts 10
      yield: 100
    sweet_pongal:
      aliases: sakkarai pongal, chakkara pongali, pongal
      cuisine: south
      recipe: raw_rice 24, moong 8, jaggery 36, ghee 11, cashews 3
    zarda:
      aliases: meethe chawal, sweet rice, narali bhat
      cuisine: north
      portions: katori 130
      recipe: raw_rice 36, sugar 28, ghee 7, nuts 3, raisins 3
    double_ka_meetha:
      aliases: bread halwa
      cuisine: south
      portions: katori 135
      recipe: bread 32, ghee 15, full_cream_milk 80, sugar 28, nuts 4
    qubani_ka_meetha:
      aliases: khubani ka meetha
      cuisine: south
      recipe: dried_apricots 52, sugar 26, cream 10
    fruit_custard:
      aliases: custard, कस्टर्ड
      popularity: 2
      recipe: milk 100, cornflour 5, sugar 12, fruit_salad 42
