takeaway: Nazi Germany's murder of six million Jews grew by stages from exclusion to extermination, and each stage depended on the cooperation of many ordinary people.
keywords: [Holocaust, Shoah, genocide, Jews, Auschwitz, Nazi, antisemitism, ghetto, Nuremberg Laws, persecution]
steps:
  scale:
    title: Two out of three
    icon: candle
    text: About nine and a half million Jews lived in Europe in 1933. By 1945, Nazi Germany and its collaborators had murdered six million. The regime also killed Roma, disabled people, Poles and Soviet prisoners in vast numbers. Hatred of Jews was centuries old. Turning it into genocide took a state, and eight years of steps.
  stages:
    text: The Nazis held Jews to be an enemy race. At first they aimed to drive them out of Germany, and did so by law and intimidation. Each measure left its victims poorer and more isolated, and showed the regime how little other Germans would object.
    figure:
      alt: Jews are dismissed from public jobs in 1933, stripped of citizenship in 1935, attacked and robbed in 1938, confined in ghettos from 1939, shot en masse from 1941 and deported to death camps across Europe in 1942.
      timeline:
        scale: even
        events: |
          1933: Excluded | Dismissed from public jobs @grey
          1935: Defined | Race laws remove citizens' rights @grey
          1938: Robbed | Synagogues burnt, businesses taken @grey
          1939: Confined | First ghettos in occupied Poland @grey
          1941: Shot | Massacres in Soviet territory @red
          1942: Deported | Trains to death camps @red
  preparation:
    match: Match each early measure to the way that it later made deportation easier.
    answer:
      Registering people by ancestry: Police had names and addresses
      Seizing savings and businesses: Few could pay to flee or hide
      Banning Jews from schools and clubs: Few still had friends to turn to
      Crowding families into ghettos: Victims were already gathered
    hint: Ask what each measure gave the state or took from its victims.
    why: Most historians doubt that there was a plan for extermination in 1933. But each step made a worse one practical, and officials competed to propose it.
  leaving:
    text: More than half of Germany's Jews did leave, although most countries tightly limited visas. But the great majority of victims had never lived in Germany. They came under its power through conquest, when borders were already closed. From June 1941, squads following the army east shot whole communities. Death camps in occupied Poland followed.
    figure:
      alt: About 3 million of the murdered Jews were from Poland, about 1 million from the Soviet Union, 550,000 from Hungary, 165,000 from Germany and 100,000 from the Netherlands.
      caption: Approximate, for five of the countries. Totals vary with the borders used.
      bar:
        title: Jews murdered (thousands)
        horizontal: true
        bars: [[Poland, 3000], [Soviet Union, 1000], [Hungary, 550], [Germany, 165], [Netherlands, 100]]
        colors: [grey, grey, grey, grey, grey]
  why-not-leave:
    tap: Someone asks why the victims did not simply emigrate after Hitler took power in 1933. What is the most important thing that the question overlooks?
    answer: Most lived in other countries until Germany overran them
    wrong:
      Jews were forbidden to leave Germany from 1933 onwards: The regime pushed them to leave, and banned emigration only in 1941.
      The early laws against Jews were kept secret: They were announced publicly.
      Other countries were offering visas to all who asked: They were not. A conference on refugees in 1938 opened almost no doors.
    hint: About 3% of those murdered were German Jews.
    why: A family in Warsaw or Salonika had no reason to flee a German government in 1933. Many who did flee, like Anne Frank's family, were overtaken by the German army.
  ordinary:
    text: The killing needed clerks, railway staff, police and local helpers in their hundreds of thousands. The historian Christopher Browning studied one battalion of about 500 middle-aged German policemen. Before their first massacre, their commander offered to excuse those who felt unable to shoot. About a dozen stepped forward. They were not punished.
  excuse:
    gap: Policemen who declined to shoot civilians were given other duties, yet most of their comrades took part. This is evidence against ___ as the explanation.
    answer: fear of execution
    wrong: [pressure to conform, antisemitic belief, career ambition]
    hint: What did the men see happen to those who refused?
    why: No German is known to have been executed for refusing to kill Jews. Browning stresses conformity, and others stress ideology. Both accounts leave the men responsible.
  variation:
    text: Jews resisted, by smuggling food, hiding children and keeping secret archives, and with arms in the Warsaw ghetto and even the death camps. But survival depended heavily on others. In Denmark, a warning, willing neighbours and nearby neutral Sweden let over 7,000 escape by boat in 1943.
  survival:
    sort: Order these occupied countries by the share of their Jews that you would expect to have survived.
    answer: ["Poland: state destroyed, direct SS rule, helpers executed", "France: officials cooperated in part, with room to hide", "Denmark: officials refused, and a refuge lay close by"]
    ends: [Smallest share, Largest share]
    hint: Consider what stood between the killers and their victims.
    why: About 10% survived in Poland, 75% in France and 99% in Denmark. Nazi intentions were the same everywhere. The degree of German control, and local choices, differed.
  evidence:
    text: The perpetrators tried to destroy the traces, and failed. We have their own reports and railway schedules, the sites, the buried diaries of victims and tens of thousands of testimonies. The lawyer Raphael Lemkin, who lost most of his family, coined a word for the crime. In 1948 the United Nations outlawed **genocide**.
