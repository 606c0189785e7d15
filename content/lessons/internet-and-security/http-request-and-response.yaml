takeaway: A browser builds a page by sending one request for each file, and the server answers each with a status code and the content.
keywords: [HTTP, web page, browser, server, request, "404", status code, cookie, link, slow website]
steps:
  plain-words:
    title: The note behind the tap
    text: Tap a link, and your browser sends a **server** a short note. The rules for such notes are called **HTTP**. The **request** names an action and a thing. The **response** gives a status code, a few labels, and then the thing itself.
    figure:
      alt: A phone sends the request GET /owls, Host example.org. A server replies 200 OK, Content-Type text/html, followed by the page.
      drawing:
        height: 182
        svg: |
          <icon name=mobile-phone x=24 y=84 size=44/>
          <rect x=278 y=58 w=36 h=52 rx=5 fill=grey-mid/><path d="M285 71h22M285 84h22M285 97h22" stroke=black opacity=0.4 sw=3/>
          <rect x=62 y=6 w=198 h=52 rx=8 color=blue/><text x=72 y=32 anchor=start mono>GET /owls<br/>Host: example.org</text>
          <arrow from=50,70 to=270,70 color=blue/><arrow from=270,96 to=50,96 color=green/>
          <rect x=62 y=108 w=198 h=68 rx=8 color=green/><text x=72 y=132 anchor=start mono>200 OK<br/>Content-Type: text/html</text><text x=72 y=161 anchor=start color=green>…the page itself…</text>
  codes:
    text: The code's first digit tells the story. A **2** means success. A **3** means "look elsewhere". A **4** means that something was wrong with the request, as in the famous 404, "not found". A **5** means that the request seemed fine but the server failed.
  status:
    match: Use the first digit to match each situation to its HTTP status code.
    answer:
      Your new photo was stored: "201"
      The page has a new address: "301"
      You asked for a page that you may not see: "403"
      The site is overloaded: "503"
    hint: Did it work? If not, is the trouble on the asking side or the answering side?
    why: Success starts with 2 and redirection with 3. A refused request starts with 4, and a server in trouble answers with 5.
  what-404-proves:
    tap: A friend sees "404 Not Found" and blames the Wi-Fi. What does the message really show?
    answer: A server was reached, and it sent a reply
    wrong:
      The connection dropped on the way: With no connection there would be no response, and so no code.
      The site's name could not be looked up: Without an address, the request could never have been sent.
      The server is switched off: A server that is off cannot send any code.
    hint: Who writes a status code?
    why: A 404 is an answer. The request made the whole round trip, and the server had nothing under that name.
  waterfall:
    text: The first response is only the page's text, in **HTML**. It names other files, such as pictures and a style sheet, and each needs its own request. The browser can ask for several at once, but not for a file that it has yet to hear of. Here the style sheet names a font.
    figure:
      alt: A chart of five requests. The HTML comes first. A style sheet and two photos then load together. A font loads after the style sheet. A slider sets the time for one round trip.
      caption: An example with small files and a connection already open.
      drawing:
        height: 184
        sliders:
          roundTrip: { label: Round trip, min: 20, max: 300, step: 20, value: 260, unit: ms }
        let: { names: [HTML, Photo 1, Photo 2, Styles, Font], rounds: [0, 1, 1, 1, 2], hues: [blue, teal, teal, purple, orange], barWidth: roundTrip*0.25 }
        readouts: { Page complete: '{3*roundTrip} ms' }
        svg: |
          <repeat n=5><text x=58 y={20+i*29} anchor=end>{names[i]}</text><rect x=66 y={9+i*29} w=225 h=22 rx=4 fill=surface/></repeat>
          <path d="M66 156H291" color=muted sw=1/><repeat n=4><path d="M{66+i*75} 156v4" color=muted sw=1/><text x={66+i*75} y=171 size=12 color=muted>{i*300} ms</text></repeat>
          <repeat n=5><rect x={66+rounds[i]*barWidth} y={9+i*29} w={barWidth} h=22 rx=3 fill={hues[i]}-mid/></repeat>
  longest-trip:
    estimate: A page's HTML names two photos and a style sheet, which names a font. Each fetch takes one round trip. If the page takes 420 ms to finish, how long is a round trip?
    figure: waterfall
    answer: 140
    unit: ms
    tolerance: 0.05
    hint: Count the rounds of waiting, not the files.
    why: Five files load in three rounds, and 420 ÷ 3 = 140. The longest chain of discoveries sets the time.
  cookies:
    title: A server with no memory
    icon: cookie
    text: In HTTP, every request stands alone. So how does a shop know that you signed in a moment ago? Its response included a **cookie**, a scrap of text like a cloakroom ticket. Your browser attaches it to later requests to that site, and the shop looks the ticket up.
  sign-in:
    sort: Order the messages that sign you in to a shop and show your basket.
    answer: [The browser sends your password, The server sends a new cookie, "The browser asks for the basket, with the cookie", The server sends your basket]
    ends: [First, Last]
    hint: Browser and server take turns, and a ticket must be issued before it can be shown.
    why: The password is sent once and exchanged for a cookie. That is why clearing your cookies signs you out.
  request-count:
    gap: A page's HTML names 6 photos and 2 style sheets. Each style sheet names a different font. With nothing stored, the browser makes ___ requests in all.
    answer: 11
    accept: [eleven]
    hint: Every file takes one request, including the first.
    why: One for the HTML, 8 for the files that it names and 2 for the fonts. Real pages often need dozens.
