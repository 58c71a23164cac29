import type { SampleArticle } from './article';

export const SAMPLE_SAFETY_TIPS: SampleArticle[] = [
  {
    id: 'leak',
    words: {
      en: [
        'After you smell gas',
        'Gas is given a strong smell, like rotten eggs, so that you notice even a small leak.',
        '1. Do not turn any switch on or off, not even the fan or the doorbell.',
        '2. Use the stairs, not the lift.',
        '3. Call the control room from outside the house.',
        '4. Stay out until our team says that it is safe.',
        'Never look for a leak with a match.',
      ],
      gu: [
        'ગેસની ગંધ આવે પછી',
        'નાનું લીકેજ પણ ખબર પડે તે માટે ગેસમાં સડેલા ઈંડા જેવી તીવ્ર ગંધ ઉમેરવામાં આવે છે.',
        '1. કોઈ સ્વિચ ચાલુ કે બંધ ન કરો, પંખો કે ડોરબેલ પણ નહીં.',
        '2. લિફ્ટને બદલે દાદર વાપરો.',
        '3. ઘરની બહાર જઈને કંટ્રોલ રૂમને ફોન કરો.',
        '4. અમારી ટીમ સલામત કહે ત્યાં સુધી બહાર જ રહો.',
        'દીવાસળીથી કદી લીકેજ ન શોધો.',
      ],
      hi: [
        'गैस की गंध आने के बाद',
        'छोटा रिसाव भी पता चल जाए, इसलिए गैस में सड़े अंडे जैसी तेज़ गंध मिलाई जाती है।',
        '1. कोई स्विच चालू या बंद न करें, पंखा या घंटी भी नहीं।',
        '2. लिफ़्ट की जगह सीढ़ियों से जाएँ।',
        '3. घर के बाहर जाकर कंट्रोल रूम को फ़ोन करें।',
        '4. जब तक हमारी टीम सुरक्षित न कहे, बाहर ही रहें।',
        'माचिस से कभी रिसाव न ढूँढें।',
      ],
    },
  },
  {
    id: 'kitchen',
    words: {
      en: [
        'Every day in the kitchen',
        'A few small habits prevent most accidents.',
        '- Light the match first, then turn the knob.',
        '- Stay near the stove. Milk that boils over can put out the flame.',
        '- Keep curtains and loose clothes away from the burner.',
        '- Close the valve at night, and whenever you go out.',
      ],
      gu: [
        'રસોડામાં રોજની કાળજી',
        'થોડી નાની ટેવો મોટા ભાગના અકસ્માત અટકાવે છે.',
        '- પહેલાં દીવાસળી સળગાવો, પછી બટન ફેરવો.',
        '- ચૂલા પાસે જ રહો. દૂધ ઊભરાય તો જ્યોત ઓલવાઈ શકે છે.',
        '- પડદા અને ઢીલાં કપડાં બર્નરથી દૂર રાખો.',
        '- રાત્રે અને બહાર જાઓ ત્યારે વાલ્વ બંધ કરો.',
      ],
      hi: [
        'रसोई में रोज़ की सावधानी',
        'कुछ छोटी आदतें ज़्यादातर हादसे रोक देती हैं।',
        '- पहले माचिस जलाएँ, फिर नॉब घुमाएँ।',
        '- चूल्हे के पास ही रहें। दूध उफनने से लौ बुझ सकती है।',
        '- परदे और ढीले कपड़े बर्नर से दूर रखें।',
        '- रात को और बाहर जाते समय वाल्व बंद करें।',
      ],
    },
  },
  {
    id: 'rubber-tube',
    words: {
      en: [
        'Look after the rubber tube',
        'Check it once a month for cracks, burns and rat bites.',
        'Change it before the date printed on it. Do not join two tubes, or hide one inside a closed cabinet.',
      ],
      gu: [
        'રબર ટ્યુબની સંભાળ રાખો',
        'મહિને એક વાર જુઓ કે તે ફાટી, દાઝી કે ઉંદરે કાતરી તો નથી.',
        'તેના પર છાપેલી તારીખ પહેલાં બદલાવો. બે ટ્યુબ સાંધશો નહીં, અને તેને બંધ કબાટમાં ન રાખશો.',
      ],
      hi: [
        'रबर ट्यूब का ध्यान रखें',
        'महीने में एक बार देखें कि वह फटी, जली या चूहे की कुतरी तो नहीं।',
        'उस पर छपी तारीख से पहले बदलवाएँ। दो ट्यूब न जोड़ें, और उसे बंद अलमारी में न छिपाएँ।',
      ],
    },
  },
  {
    id: 'geyser',
    words: {
      en: [
        'A gas geyser needs fresh air',
        'In a closed bathroom it can give off a deadly gas that has no smell.',
        '- Have it fitted outside the bathroom, in an airy place.',
        '- Fill the bucket and turn the geyser off before you shut the door.',
        '- If anyone feels dizzy or faints, take them into fresh air and call 108.',
      ],
      gu: [
        'ગેસ ગીઝરને તાજી હવા જોઈએ',
        'બંધ બાથરૂમમાં તેમાંથી ગંધ વગરનો જીવલેણ વાયુ નીકળી શકે છે.',
        '- ગીઝર બાથરૂમની બહાર, હવાવાળી જગ્યાએ લગાવડાવો.',
        '- બારણું બંધ કરતાં પહેલાં ડોલ ભરીને ગીઝર બંધ કરો.',
        '- કોઈને ચક્કર આવે કે બેભાન થાય તો ખુલ્લી હવામાં લઈ જાઓ અને 108 પર ફોન કરો.',
      ],
      hi: [
        'गैस गीज़र को ताज़ी हवा चाहिए',
        'बंद बाथरूम में इससे बिना गंध वाली जानलेवा गैस निकल सकती है।',
        '- गीज़र बाथरूम के बाहर, हवादार जगह पर लगवाएँ।',
        '- दरवाज़ा बंद करने से पहले बाल्टी भरकर गीज़र बंद करें।',
        '- किसी को चक्कर आए या वह बेहोश हो, तो खुली हवा में ले जाएँ और 108 पर फ़ोन करें।',
      ],
    },
  },
  {
    id: 'digging',
    words: {
      en: [
        'Call before you dig or drill',
        'A gas pipe may run under your yard or along your wall.',
        'Call the control room before any building work, and we will show you where it is. Only our fitters may move a pipe or a meter. Ask to see their identity card.',
      ],
      gu: [
        'ખોદકામ કે ડ્રિલિંગ પહેલાં ફોન કરો',
        'ગેસની પાઇપ તમારા આંગણા નીચે કે દીવાલ પર હોઈ શકે છે.',
        'કોઈ પણ બાંધકામ પહેલાં કંટ્રોલ રૂમને ફોન કરો, અમે પાઇપ ક્યાં છે તે બતાવીશું. પાઇપ કે મીટર અમારા કારીગર જ ખસેડી શકે. તેમનું ઓળખપત્ર જોવા માગો.',
      ],
      hi: [
        'खुदाई या ड्रिलिंग से पहले फ़ोन करें',
        'गैस का पाइप आपके आँगन के नीचे या दीवार पर हो सकता है।',
        'किसी भी निर्माण से पहले कंट्रोल रूम को फ़ोन करें, हम बताएँगे कि पाइप कहाँ है। पाइप या मीटर सिर्फ़ हमारे कारीगर हटा सकते हैं। उनका पहचान पत्र ज़रूर देखें।',
      ],
    },
  },
  {
    id: 'cng',
    words: {
      en: [
        'At the CNG station',
        'Switch off the engine, and let everyone step out while the car is filled.',
        '- Do not smoke or use a phone near the pump.',
        '- Have the cylinder tested every three years.',
        '- Use only an approved kit, from an approved workshop.',
      ],
      gu: [
        'CNG સ્ટેશન પર',
        'એન્જિન બંધ કરો, અને ગેસ ભરાય ત્યાં સુધી બધાં ગાડીની બહાર ઊભાં રહો.',
        '- પંપ પાસે ધૂમ્રપાન ન કરો અને ફોન ન વાપરો.',
        '- દર ત્રણ વર્ષે સિલિન્ડરની તપાસ કરાવો.',
        '- માન્ય વર્કશોપમાં માન્ય કિટ જ નખાવો.',
      ],
      hi: [
        'CNG स्टेशन पर',
        'इंजन बंद करें, और गैस भरने तक सब लोग गाड़ी से बाहर रहें।',
        '- पंप के पास धूम्रपान न करें और फ़ोन न चलाएँ।',
        '- हर तीन साल में सिलेंडर की जाँच करवाएँ।',
        '- मान्य वर्कशॉप से मान्य किट ही लगवाएँ।',
      ],
    },
  },
];
