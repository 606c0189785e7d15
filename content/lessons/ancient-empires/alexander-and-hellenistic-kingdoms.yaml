takeaway: Alexander's empire broke up as soon as he died, but the Greek-speaking cities and kingdoms that replaced it mixed cultures from Egypt to India for centuries.
keywords: [Alexander the Great, Macedon, Hellenistic, Greek, Ptolemy, Seleucid, Cleopatra, Rosetta Stone, Alexandria]
steps:
  theatre:
    title: A long way from home
    icon: performing-arts
    text: In the 1960s, archaeologists uncovered a city with a Greek theatre, a Greek gymnasium and wise sayings copied from the shrine at Delphi. In which modern country?
    reveal: "**Afghanistan**, at Ai-Khanoum, about 4,000 km from Greece. The explanation begins with one young king."
  march:
    text: Alexander of Macedon invaded the Persian empire in 334 BCE. Within eight years he had taken nearly all of it and reached India, where his exhausted soldiers refused to go on. Along the way he left veterans behind in new towns, many of them named Alexandria.
    figure:
      alt: Alexander's route runs from Macedon through Turkey to Alexandria in Egypt, east across Iran to Central Asia and the Indus, and back to Babylon.
      map:
        region: 21N 18E to 45N 79E
        places: |
          Macedon: 40.76N 22.5E
          Alexandria: 31.2N 29.9E
          Babylon: 32.54N 44.42E
          Ai-Khanoum: 37.17N 69.41E @purple
        routes: |
          Macedon -> 40.2N 27.3E -> 38N 31E -> 36.8N 36.2E -> 31.5N 34.5E -> Alexandria: Outward, simplified @orange
          33.3N 35.4E -> 36.5N 43E -> 33N 46E -> 30N 52.9E -> 35.5N 52E -> 36N 59E -> 31.6N 65E -> 39.6N 67E -> 34.5N 69.5E -> 31.8N 75E @orange
          31.8N 75E ..> 25.5N 68.3E ..> 26.5N 61E ..> 29N 53E ..> Babylon: Return @teal
  no-heir:
    tap: Alexander died at Babylon in 323 BCE, aged 32. He left no adult son, no agreed successor, and several generals with loyal armies. What would you expect next?
    answer: The generals fight and split it
    wrong:
      Officials keep it united until an heir grows up: That was the official plan, but nobody could make the generals obey. The boy was murdered.
      The Persian royal family takes it back: Persia's armies had been destroyed. The troops now followed Macedonians.
      The soldiers give it up and walk home: Some tried, but their commanders had the richest lands in the world within reach.
    hint: Who held real force, and who was left to command them?
    why: The empire had been held together by loyalty to one man. Forty years of war followed, and none of his generals proved strong enough to beat all the others.
  kingdoms:
    text: Three main kingdoms emerged. The family of Ptolemy held Egypt, that of Seleucus much of Asia, and that of Antigonus held Macedon. Their age is called **Hellenistic**, from *Hellenes*, the Greeks' name for themselves. Rome eventually finished off all three.
    figure:
      alt: Alexander reigned from 336 to 323 BCE. The Seleucids lasted from 312 to 63 BCE, the Ptolemies from 305 to 30 BCE and the Antigonids from 276 to 168 BCE.
      timeline:
        spans: |
          336 to 323 BCE: Alexander @orange
          312 to 63 BCE: Seleucids, Asia @purple
          305 to 30 BCE: Ptolemies, Egypt @teal
          276 to 168 BCE: Antigonids, Macedon @blue
  how-much-longer:
    estimate: Alexander reigned from 336 to 323 BCE. The Ptolemies, ending with Cleopatra, reigned in Egypt from 305 to 30 BCE. About how many times as long did they last?
    answer: 21
    unit: times
    hint: Work out both lengths, remembering that BCE years count down.
    why: 275 years ÷ 13 years is about 21. The conquest was brief, and the kingdoms that grew out of it had time to change how people lived.
  rosetta:
    text: The new kings governed in Greek, so ambitious locals learnt it. But the kings needed local priests and farmers too, so in Egypt they appeared as pharaohs. The **Rosetta Stone**, a decree of 196 BCE honouring Ptolemy V, says the same thing three times.
    figure:
      alt: The Rosetta Stone, a dark slab with a broken top. Its three bands are hieroglyphs, the sacred script; Demotic, everyday Egyptian; and Greek, the language of government.
      drawing:
        height: 216
        svg: |
          <defs><clipPath id=slab><path d="M18 208V84L60 14L104 8L148 48L156 84L172 96V182L146 208Z"/></clipPath></defs>
          <path d="M18 208V84L60 14L104 8L148 48L156 84L172 96V182L146 208Z" fill=#4a4d55/>
          <g clip-path=url(#slab) fill=none stroke=white sw=1 opacity=0.75>
            <repeat n=48><g transform="translate({26+(i%12)*12} {24+floor(i/12)*13})"><circle cx=0 cy=0 r=3 if="noise(i) < 0.3"/><path d="M-4 1l2 -3l2 3l2 -3l2 3" if="noise(i) >= 0.3 and noise(i) < 0.6"/><path d="M0 5V-5q5 2 0 6M-3 5h6" if="noise(i) >= 0.6"/></g></repeat>
            <repeat n=84><path d="M{24+(i%12)*12} {83+floor(i/12)*8}q3 {-6*noise(i)} 4 1t5 {-3*noise(i+9)}"/></repeat>
            <repeat n=9><path d="M24 {146+i*7}H168" sw=3 stroke-linecap=butt stroke-dasharray="2 1 3 1 1 2" stroke-dashoffset={i*3}/></repeat>
          </g>
          <label x=250 y=44 to=146,50 w=124><b>Hieroglyphs</b><br/>for the temples</label>
          <label x=250 y=108 to=170,108 w=124><b>Demotic</b><br/>everyday Egyptian</label>
          <label x=250 y=170 to=170,170 w=124><b>Greek</b><br/>for government</label>
  career:
    gap: In 200 BCE, an Egyptian villager hopes that her son will rise high in the king's tax office. She should pay for lessons in ___.
    answer: Greek
    wrong: [Latin, Persian, Arabic]
    hint: Where had the ruling family come from?
    why: The Ptolemies were Macedonians who ran their state in Greek. The language spread less by order than because it opened doors.
  mixing:
    text: Influence ran both ways. Greek settlers took up the Egyptian goddess Isis. Greek astronomers used centuries of Babylonian observations. Near the Indus, Greek kings struck coins with Greek on one face and an Indian language on the other. And long afterwards, the New Testament was written in Greek.
  finds:
    match: Match each find from the Hellenistic world to what it shows.
    answer:
      A temple carving of a Ptolemy dressed as pharaoh: A king adopting local custom
      An Egyptian pupil's copy of lines from Homer: A subject adopting Greek culture
      A shrine to Isis on a Greek island: A local god travelling abroad
      A list of Seleucid elephants captured by a Ptolemy: The successors at war
    hint: For each, ask who is borrowing from whom, if anyone is.
    why: Rulers borrowed to be accepted and subjects borrowed to get on. Gods moved with merchants, even while the kingdoms fought each other.
