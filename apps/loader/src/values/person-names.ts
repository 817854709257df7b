/** Pieces of regular expressions that describe Korean personal names. */

const COMMON_SURNAME =
  "(?:남궁|황보|제갈|선우|독고|사공|서문|[김이박최정강조윤장임한오서신권황안송전홍유류고문양손배백허남심노하곽성차주우구민나진지엄채원천방공현함변염여추도소석선설마길연위표명기왕옥육맹탁])";

export const SURNAME = `(?:${COMMON_SURNAME}|[반라금인제모국어은편용예경봉사부가복태목형피두감음빈동온호범좌팽승간상시갈단견당화창옹순빙종풍엽궁평림리])`;

/** Syllables that given names are made of. Those of loan words (빌, 홈, 스) are not among them. */
export const GIVEN =
  "[가각간갑강개건걸검겸결경계고곤공관광교구국군권귀규균극근금기길꽃나낙난남녀년노누늘능다단달담대덕도돈돌동두득든라란람랑래량려련렬렴령례로록롬롱룡루룬류륜률름리린림립마막만말매맹면명모목무묵문미민바반방배백범별병보복본봄봉부분비빈빛사산삼상새샘생서석선설섭성세소솔솜송쇠수숙순술슬승시식신실심쌍아안암애양어억언엄업여연열염엽영예오옥온완왕외요용우욱운울웅원월위유윤율융은을음응의이익인일임자잔장재전점정제조종주준중지진차찬창채천철청초춘출충치칠탁태택판팔평표풍필하학한해행향헌혁현협형혜호홍화환황회효후훈훤휘휴흠흥희]";

/** Everyday words, places and builders' names that are spelt like a person's name. */
const LOOK_ALIKES = `
  경비실 경로당 기계실 기숙사 노인정 유치원 주차장 전기실 변전실 사무실 사무소 화장실 공부방 고시원 연구소
  연구원 연수원 기도원 한의원 도서관 문화원 문화관 복지관 전시관 전시장 기념관 홍보관 소방서 우체국 정비소
  상가동 신관동 구관동 동관동 서관동 남관동 공장동 창고동 사무동 주택동 주차동 연구동 강의동 장미동 국화동
  신동아 신현대 신우성 신세계 신세기 신한양 신삼호 신금호 신도림 신천지 신시가 남서울 동서울 선수촌 명수대
  한가람 한아름 한마음 한우리 한누리 한나래 한마루 한두리 한울림 진달래 채송화 봉선화 은하수 은방울 백향목
  정다운 노량진 이태원 여의도 경희궁 동대문 서대문 남대문 어울림 어울채 하늘채 도담채 예다음 시범동
  남양주 백련산 남한강 남한산 장한평 홍제원 홍제천 양재천 안양천 서울대 고려대 한양대 우미린 장미원
  상록수 오피스텔 주건축물 부속`
  .trim()
  .split(/\s+/);

export const NOT_LOOK_ALIKE = `(?!${LOOK_ALIKES.join("|")})`;

/** The usual three syllables, or four with a two-syllable surname. */
export const FULL_NAME = `${NOT_LOOK_ALIKE}${SURNAME}${GIVEN}{2}(?<!가)`;

/** With nothing else to mark it as a person, a word that begins with a rare surname is a brand: 예미지, 가온재. */
export const LIKELY_NAME = `(?=${COMMON_SURNAME})${FULL_NAME}`;

const MASK = "[○◯〇●□■△*＊ㅇ×]";

/** `○○○`, `김**`, `김*수`, `김OO`: what is left still points at a person. */
export const MASKED_NAME = `(?:${SURNAME}?${MASK}{2,4}|${SURNAME}(?:${MASK}${GIVEN}?|${GIVEN}${MASK}|[OoXx]${GIVEN}(?<!동|호)|[OoXx0]{2}(?![A-Za-z\\d]))|(?:O{3}|X{3})(?![A-Za-z]))`;
